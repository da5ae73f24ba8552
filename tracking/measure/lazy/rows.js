// What is known about the rows of one lazy list: how many items they hold, and how tall they are.

/** What one item adds to a lazy list's position, whatever its real size. */
export const ITEM_UNITS = 500;
/** Offsets that never reach this show that no row is as tall as an item's units. */
const SHORT_CEILING = 430;
/** Rows in general, for a list that has shown nothing better and for a list's odd rows. */
const ANY_ROW_DP = 280;
export const ANY_ROW_SPREAD_DP = 170;
/** The first guess weighs as much as this many measured rows; old rows fade beyond the memory. */
const GUESS_WEIGHT = 0.2;
const MEMORY_ROWS = 40;

export function newRows() {
  return { columns: 1, ceiling: 0, count: 0, mean: 0, variance: 0 };
}

export const hasShortRows = (rows) => rows.ceiling < SHORT_CEILING;

export function noteOffset(rows, position) {
  const offset = position % ITEM_UNITS;
  if (offset > rows.ceiling) rows.ceiling = offset;
}

export function forgetHeights(rows) {
  rows.count = 0;
  rows.mean = 0;
  rows.variance = 0;
}

export function learnHeight(rows, heightPx) {
  rows.count = Math.min(rows.count + 1, MEMORY_ROWS);
  const miss = heightPx - rows.mean;
  rows.mean += miss / rows.count;
  rows.variance += (miss * (heightPx - rows.mean) - rows.variance) / rows.count;
}

/** The mean and variance to expect of the next row's height, in pixels. */
export function expectedHeight(rows, pxPerDp) {
  const { count } = rows;
  const isShort = hasShortRows(rows);
  const guess = isShort ? rows.ceiling + 1 : ANY_ROW_DP * pxPerDp;
  const guessSpread = isShort ? 0.1 * guess : ANY_ROW_SPREAD_DP * pxPerDp;
  const guessWeight = isShort ? 2 : GUESS_WEIGHT;
  const mean = (rows.mean * count + guess * guessWeight) / (count + guessWeight);
  const doubt = (guessSpread * guessSpread) / (1 + (count * count) / 4);
  return { mean, variance: rows.variance + doubt + pxPerDp * pxPerDp };
}
