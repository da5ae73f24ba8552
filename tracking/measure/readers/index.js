import { readBare } from './bare.js';
import { deltas } from './deltas.js';
import { flutter } from './flutter.js';
import { indices } from './indices.js';
import { lazyList } from './lazyList.js';
import { positions } from './positions.js';

/**
 * One reader for each way of reporting, the most exact first. A reader has
 * `accepts(record, className, app)` and `read(record, className, app, screen)`, which returns a
 * move or null. The first that accepts a record reads it.
 */
const READERS = [deltas, flutter, lazyList, positions, indices];

export function readMove(record, className, app, screen) {
  for (let i = 0; i < READERS.length; i += 1) {
    const reader = READERS[i];
    if (reader.accepts(record, className, app)) {
      app.givesNumbers = true;
      return reader.read(record, className, app, screen);
    }
  }
  return readBare(record, className, app, screen);
}
