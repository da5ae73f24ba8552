import { pruneRawEvents, saveChanges } from '../../storage/changes.js';
import { readState, writeState } from '../../storage/savedState.js';
import { createRollup } from '../../tracking/rollup/rollup.js';

/** `{ checkpoint, rollup, skippedLines }` as of the last commit. Before the first, only the count. */
export const readProgress = async (db) => ({
  skippedLines: 0,
  ...(await readState(db, 'progress')),
});

async function takeChunk(db, { source, clock }, settings) {
  const before = await readProgress(db);
  const rollup = createRollup(before.rollup, settings);
  const stopListening = source.onEvent(rollup.add);
  const chunk = await source.read(before.checkpoint).finally(stopListening);
  if (chunk === null) return { checkpoint: before.checkpoint, more: false };

  const { changes, state } = rollup.finish();
  await saveChanges(db, changes, source.appLabels);
  await pruneRawEvents(db, clock.now());
  await writeState(db, 'progress', {
    checkpoint: chunk.checkpoint,
    rollup: state,
    skippedLines: before.skippedLines + chunk.skippedLines,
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
  const { source, database } = deps;
  await source.flush();
  for (;;) {
    const { checkpoint, more } = await database.transaction((db) => takeChunk(db, deps, settings));
    // Also when nothing was new, in case the last run died between its commit and this.
    if (checkpoint) await source.acknowledge(checkpoint);
    if (!more) return checkpoint?.position;
  }
}
