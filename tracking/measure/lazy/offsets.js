// What a lazy list's offsets (position mod 500) say of its rows: no offset exceeds its row.
import { ITEM_UNITS, itemAt } from './units.js';

/** Offsets that never reach this show that no row is as tall as an item's units. */
const SHORT_CEILING = 420;
/** After this many changes of item without such an offset, the tall rows were only a header. */
const HEADER_FORGOTTEN = 30;
/** By the time a tall row has been measured, some offset has passed this. */
const PLAUSIBLY_TALL = 340;
const MAX_COUNT = 500;

/** `ceiling` is the largest offset; `calm` and `calmCeiling` start again at each high one. */
export function newOffsets(position) {
  return { ceiling: position % ITEM_UNITS, mean: 0, count: 0, calm: 0, calmCeiling: 0 };
}

export const areAllLow = (offsets) => offsets.ceiling < SHORT_CEILING;

export function noteOffset(offsets, from, to) {
  const offset = to % ITEM_UNITS;
  if (offset > offsets.ceiling) offsets.ceiling = offset;
  if (offsets.count < MAX_COUNT) offsets.count += 1;
  offsets.mean += (offset - offsets.mean) / offsets.count;
  if (offsets.ceiling < SHORT_CEILING) return;

  if (offset >= SHORT_CEILING) offsets.calm = 0;
  else if (itemAt(from) !== itemAt(to)) offsets.calm += 1;
  // The first low offsets may still be inside the header.
  offsets.calmCeiling = offsets.calm > 2 ? Math.max(offsets.calmCeiling, offset) : 0;
  if (offsets.calm >= HEADER_FORGOTTEN) offsets.ceiling = offsets.calmCeiling;
}

/** Uniform rows give offsets that average half the largest: this is how clearly they fall short. */
export const unevenness = ({ ceiling, mean, count }) =>
  (1 - (2 * mean) / (ceiling + 1)) * Math.sqrt(count);

/** Takes word of a tall row before any high offset showed it. False if the offsets belie it. */
export function expectHigh(offsets) {
  if (offsets.ceiling < PLAUSIBLY_TALL) return false;
  offsets.ceiling = SHORT_CEILING;
  offsets.calm = 0;
  return true;
}
