// Weighs one reading of a step. The rows that went by predict one size for it and the motion
// another; the step is put between them by their variances, as in a Kalman filter.
import { ANY_ROW_SPREAD_DP } from './heights.js';

const { sqrt } = Math;

/** The chances of a row unlike the others, and of a sudden push, and the size of such a push. */
const ODD_ROW = 0.1;
const PUSH = 0.03;
const PUSH_DP = 450;
/** How readily an offset far beyond the usual row height is believed. */
const OVERSIZED_ROW = 0.2;

/** Student's t with three degrees of freedom, whose heavy tails forgive a surprise. */
function likelihood(miss, variance) {
  const tail = 1 + (miss * miss) / (3 * variance);
  return 1 / (sqrt(variance) * tail * tail);
}

/** In proportion to the chance that a row is taller than `offset`. */
export function chanceOfReaching(offset, { mean, variance }) {
  const excess = offset - mean;
  const usual = 0.5 - (0.5 * excess) / sqrt(0.8 * variance + excess * excess);
  return usual + (OVERSIZED_ROW * mean) / (mean + offset);
}

/**
 * A fit has the `stepPx` and its variance `doubt`, the `odds` of this reading, the `gain` (the
 * motion's share in the step), the `surprise` that revises earlier steps, and the `blindness`: how
 * far the step rests on the mean row height alone. A step that stays in its row is exact.
 */
export function exactFit(stepPx, forecast) {
  const miss = stepPx - forecast.mean;
  const odds = likelihood(miss, forecast.variance);
  return { stepPx, doubt: 0, odds, gain: 0, surprise: miss / forecast.variance, blindness: 0 };
}

/** The likeliest step from `path` to `offset` in `row`, or null if its odds are under `minOdds`. */
export function fitStep(path, row, offset, forecast, heights, pxPerDp, minOdds) {
  const crossed = row - path.row;
  const count = crossed < 0 ? -crossed : crossed;
  const byRows = offset - path.offset + crossed * heights.mean;
  const miss = byRows - forecast.mean;
  const anySpread = ANY_ROW_SPREAD_DP * pxPerDp;
  const pushPx = PUSH_DP * pxPerDp;
  let { variance } = forecast;
  let rowVariance = count * heights.variance;
  let odds = likelihood(miss, variance + rowVariance);
  let isPush = false;

  // Only a step far from its forecast can be better explained by an odd row or a push.
  if (miss * miss > 4 * (variance + rowVariance)) {
    const oddVariance = rowVariance + anySpread * anySpread;
    const pushVariance = pushPx * pushPx + forecast.mean * forecast.mean;
    const oddOdds = count > 0 ? ODD_ROW * likelihood(miss, variance + oddVariance) : 0;
    const pushOdds = PUSH * likelihood(miss, pushVariance + rowVariance);
    isPush = pushOdds > odds && pushOdds > oddOdds;
    if (isPush) {
      odds = pushOdds;
      variance = pushVariance;
    } else if (oddOdds > odds) {
      odds = oddOdds;
      rowVariance = oddVariance;
    }
  }
  if (odds < minOdds) return null;

  const gain = rowVariance / (rowVariance + variance);
  let stepPx = byRows - gain * miss;
  // A row that went by was at least as tall as the offset seen in it.
  const shortfall = crossed > 0 ? offset - stepPx : crossed < 0 ? stepPx + path.offset : 0;
  if (shortfall > 0) {
    stepPx += crossed > 0 ? shortfall : -shortfall;
    odds *= likelihood(shortfall, variance) * sqrt(variance);
    if (odds < minOdds) return null;
  }
  return {
    stepPx,
    doubt: gain * variance,
    odds,
    gain: isPush ? 0 : gain,
    surprise: isPush ? 0 : miss / (variance + rowVariance),
    blindness: variance / (variance + count * anySpread * anySpread),
  };
}
