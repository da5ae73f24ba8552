import { isSameJson } from '../utils/json.js';
import { readObject } from './keyValues.js';
import { noteLoss } from './loss.js';
import { readLifetime } from './reports.js';

const KEY = 'lifetime';

/**
 * A copy of Lifetime outside the database, to show while the database will not open. The total
 * never falls by itself, so the copy also shows when history has gone missing.
 */
export function createLifetimeCopy(keyValues, database) {
  /** Undefined until it has been read. */
  let saved;
  const read = () => readObject(keyValues, KEY);

  const rebuild = ({ onlyIfLost }) =>
    database.run(async (db) => {
      if (saved === undefined) saved = await read();
      const lifetime = await readLifetime(db);
      const next = lifetime.firstTrackedDate === null ? null : lifetime;
      const lostMm = (saved?.allTimeMm ?? 0) - lifetime.allTimeMm;
      if (lostMm > 0) await noteLoss(keyValues, { lostMm });
      else if (onlyIfLost || isSameJson(next, saved)) return;
      await (next ? keyValues.setItem(KEY, JSON.stringify(next)) : keyValues.removeItem(KEY));
      saved = next;
    });

  return {
    read,
    refresh: () => rebuild({ onlyIfLost: false }),
    /** Notes a loss before new scrolling can make up for it. */
    checkForLoss: () => rebuild({ onlyIfLost: true }),
    /** For a fall that the user asked for. */
    clear() {
      saved = null;
      return keyValues.removeItem(KEY);
    },
  };
}
