import { isClockSet, wallTime } from '../utils/dates.js';
import { defineState } from './savedState.js';

/**
 * @typedef {object} Progress How far catch-up had got at the last commit.
 * @property {import('../services/recording/scrollSource.js').Checkpoint} [checkpoint]
 * @property {object} [rollup] The state that `createRollup` finished with.
 * @property {number} skippedLines
 * @property {number | null} countedUntil Set by a rescue that lost the checkpoint: the journal is
 *   read again, and records up to this time are already in the totals.
 */

function fromVersion1({ checkpoint: { position, ...checkpoint }, rollup, skippedLines }) {
  const { stretch: _stretch, ...kept } = rollup;
  const { lastTs, utcOffsetMinutes } = rollup;
  const outages = isClockSet(lastTs)
    ? { lastTs, lastWall: wallTime(lastTs, utcOffsetMinutes) }
    : {};
  return {
    checkpoint: { ...checkpoint, positions: [{ writer: '', ...position }] },
    rollup: { ...kept, outages },
    skippedLines,
  };
}

export const progress = defineState('progress', {
  defaults: { skippedLines: 0, countedUntil: null },
  upgrades: [fromVersion1],
});
