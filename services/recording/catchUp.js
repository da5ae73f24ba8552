import { saveChanges } from '../../storage/changes.js';
import { progress } from '../../storage/progress.js';
import { pruneRawEvents } from '../../storage/pruning.js';
import { createRollup } from '../../tracking/rollup/rollup.js';
import { lookUpLabels } from './labels.js';

async function takeChunk(db, deps, settings) {
  const { source, clock } = deps;
  const before = await progress.read(db);
  const { countedUntil } = before;
  const rollup = createRollup(before.rollup, settings);
  const addUncounted = (event) =>
    (event.ts > countedUntil || event.type === 'context') && rollup.add(event);

  const stopListening = source.onEvent(countedUntil === null ? rollup.add : addUncounted);
  const chunk = await source.read(before.checkpoint, settings).finally(stopListening);
  if (!chunk.checkpoint) return { ...chunk, checkpoint: before.checkpoint };

  const { changes, state } = rollup.finish();
  await saveChanges(db, changes, (packageNames) => lookUpLabels(deps, packageNames));
  await pruneRawEvents(db, clock.now());
  await progress.write(db, {
    checkpoint: chunk.checkpoint,
    rollup: state,
    skippedLines: before.skippedLines + chunk.skippedLines,
    countedUntil: chunk.more ? countedUntil : null,
  });
  return chunk;
}

/**
 * Brings the database up to date with the journal, and returns the position reached.
 *
 * Each chunk's rows, measuring state and journal position are read and committed in one
 * transaction, and nothing is carried over in memory. So dying at any point, or running beside
 * another catch-up, neither loses a record nor counts one twice.
 */
export async function catchUp(deps, settings) {
  const { recorder, database } = deps;
  await recorder.flush();
  for (;;) {
    const chunk = await database.transaction((db) => takeChunk(db, deps, settings));
    // Also when nothing was new, in case the last run died between its commit and this.
    if (chunk.spentFiles.length > 0) await recorder.dropJournalFiles(chunk.spentFiles);
    if (!chunk.more) return chunk.checkpoint?.positions[0];
  }
}
