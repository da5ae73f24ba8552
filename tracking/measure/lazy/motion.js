// What step to expect next of moving content. Sizes are for a step of 100 ms.
import { clamp } from '../screen.js';

/** A gesture's first report comes as the finger starts; its second may be any swipe. */
const FIRST_STEP_DP = 30;
const SWIPE_DP = 90;
/** A new push may come at any moment, in either direction. */
export const PUSH_DP = 250;
/** A fling keeps between this share of its speed and all of it from one step to the next. */
const MIN_TREND = 0.7;
const USUAL_MISS = 0.06;

/**
 * @param path Has `age` (steps since the pause), `speed` (signed, per 100 ms) and its variance
 *   `doubt`, `trend` (the last ratio of speeds) and `miss` (how far off recent forecasts were).
 * @param duration Of the coming step, in units of 100 ms, or null after a pause.
 * @returns The step's `mean` and `variance`, and `carry`: how much of the last speed is in it.
 */
export function forecastStep(path, duration, pxPerDp) {
  if (duration === null || path.age === 0) {
    const spread = FIRST_STEP_DP * pxPerDp;
    return { mean: 0, variance: spread * spread, carry: 0 };
  }
  if (path.age === 1) {
    const size = (Math.abs(path.speed) + SWIPE_DP * pxPerDp) * duration;
    return { mean: Math.sign(path.speed) * size, variance: 0.5 * size * size, carry: 0 };
  }
  const carry = path.trend * duration;
  const mean = path.speed * carry;
  const spread = (USUAL_MISS + path.miss) * Math.abs(mean) + pxPerDp;
  return { mean, variance: spread * spread + carry * carry * path.doubt, carry };
}

/** How the speed is changing, given the new speed and the one before. */
export function trendOf(speed, speedBefore) {
  const ratio = speedBefore === 0 ? 1 : speed / speedBefore;
  // Content that has just sped up is at or near its peak.
  return ratio > 1.1 ? 0.9 : clamp(ratio, MIN_TREND, 1);
}

/** The share by which forecasts are off, remembering the last few. */
export function missOf(path, stepPx, forecast) {
  if (forecast.carry === 0) return 0.25;
  const miss = Math.abs(stepPx - forecast.mean) / (Math.abs(stepPx) + 1);
  return 0.4 * path.miss + 0.4 * Math.min(miss, 1);
}
