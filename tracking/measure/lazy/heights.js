// What to expect of a lazy list's row heights, from the offsets and the boundaries seen so far.
import { areAllLow, expectHigh, newOffsets, noteOffset, unevenness } from './offsets.js';
import { ITEM_UNITS } from './units.js';

/** Rows in general: the guess for a list that has shown nothing yet, and the spread of odd rows. */
const ANY_ROW_DP = 280;
export const ANY_ROW_SPREAD_DP = 170;
const MAX_SAMPLES = 40;
/** Samples this far from the median are dropped, if the rest show the rows to be uniform. */
const OUTLIER_DP = 25;
const MAX_OUTLIER_SHARE = 0.3;
/** Short rows count as mixed at this `unevenness`, or at the lower one if samples agree. */
const PLAINLY_UNEVEN = 4.5;
const UNEVEN = 2.5;
/** What the offsets say of mixed short rows weighs as much as this many samples. */
const OFFSETS_WEIGHT = 10;
/** After this many changes of item without a high offset, rows are probably short. */
const CALM_ITEMS = 15;

const average = (values) => values.reduce((sum, value) => sum + value, 0) / (values.length || 1);

/**
 * `samples` are the latest measured heights, and `mean` and `variance` describe the next row.
 * `rowPx` is the height to count for a row that went by unmeasured.
 */
export function newHeights(position, pxPerDp) {
  const offsets = newOffsets(position);
  const heights = {
    offsets,
    samples: [],
    unread: 0,
    shortMean: 0,
    mean: 0,
    variance: 0,
    isShort: true,
    rowPx: 0,
  };
  summarise(heights, pxPerDp);
  return heights;
}

function withoutOutliers(samples, pxPerDp) {
  const median = Float64Array.from(samples).sort()[samples.length >> 1];
  const usual = samples.filter((px) => Math.abs(px - median) <= OUTLIER_DP * pxPerDp);
  return usual.length >= (1 - MAX_OUTLIER_SHARE) * samples.length ? usual : samples;
}

function summarise(heights, pxPerDp) {
  const { samples } = heights;
  const kept = areAllLow(heights.offsets) ? samples : withoutOutliers(samples, pxPerDp);
  const count = kept.length;
  const mean = average(kept);
  const anyVariance = (ANY_ROW_SPREAD_DP * pxPerDp) ** 2;
  // A few samples that agree may do so by chance, so the general spread fades as they mount up.
  const doubt = anyVariance / (1 + 0.3 * count ** 3);
  const scatter = average(kept.map((px) => (px - mean) ** 2));
  const variance = scatter + doubt + pxPerDp * pxPerDp;
  const guessShare = variance / (variance + 0.2 * count * anyVariance);
  // Among short rows the taller have more room for a witness step, and are sampled more often.
  heights.shortMean = count > 0 ? mean / (1 + scatter / (mean * mean + 1)) : 0;
  heights.mean = mean + guessShare * (ANY_ROW_DP * pxPerDp - mean);
  heights.variance = variance;
  heights.unread = 0;
  settle(heights);
}

export function learnHeight(heights, heightPx, pxPerDp) {
  if (heights.isShort && heightPx > 1.2 * ITEM_UNITS) {
    if (!expectHigh(heights.offsets)) return;
  }
  heights.samples.push(Math.round(heightPx));
  if (heights.samples.length > MAX_SAMPLES) heights.samples.shift();
  // One more sample among many changes little, and summarising is slow.
  heights.unread += 1;
  if (heights.unread * 6 >= heights.samples.length) summarise(heights, pxPerDp);
  else settle(heights);
}

export function forgetHeightsFrom(heights, heightPx, pxPerDp) {
  heights.samples = heights.samples.filter((px) => px < heightPx);
  summarise(heights, pxPerDp);
}

/** Uniform short rows are as tall as the largest offset, which is more exact than any sample. */
function shortRowHeight({ offsets, samples, shortMean }) {
  const tallest = offsets.ceiling + 1;
  const count = samples.length;
  if (count > 0 && shortMean > 0.9 * tallest) return tallest;
  if (unevenness(offsets) < (count < 3 ? PLAINLY_UNEVEN : UNEVEN)) return tallest;
  // The screen's edge falls more often in tall rows, so offsets overstate the mean a little.
  const byOffsets = 1.85 * offsets.mean;
  return byOffsets + ((shortMean - byOffsets) * count) / (count + OFFSETS_WEIGHT);
}

function settle(heights) {
  heights.isShort = areAllLow(heights.offsets);
  heights.rowPx = heights.isShort ? shortRowHeight(heights) : heights.mean;
}

export function learnOffset(heights, from, to, pxPerDp) {
  const wasShort = heights.isShort;
  noteOffset(heights.offsets, from, to);
  settle(heights);
  if (heights.isShort && !wasShort) forgetHeightsFrom(heights, ITEM_UNITS, pxPerDp);
}

/** The longest step that is likely to stay within one row though it changes `itemAt`. */
export function plainStep(heights) {
  if (heights.isShort || heights.offsets.calm > CALM_ITEMS) return 0;
  return 0.8 * (heights.mean > ITEM_UNITS ? heights.mean : ITEM_UNITS);
}
