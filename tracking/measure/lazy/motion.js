// What step to expect next of moving content. Speeds are in pixels per 100 ms.
import { clamp } from '../screen.js';

/** A gesture's first report comes as the finger starts, so it is small. */
const FIRST_STEP_DP = 10;
/** The second covers several frames at full speed: a multiple of the first, within limits. */
const SECOND_STEP_RATIO = 10;
const SECOND_STEP_MIN_DP = 25;
const SECOND_STEP_MAX_DP = 175;
/** The share of its speed that content keeps per step: at least, usually, and just past a peak. */
const MIN_TREND = 0.7;
const USUAL_TREND = 0.76;
const PEAK_TREND = 0.8;
/** The share by which a forecast is off: at best, and before there is a trend to go by. */
const USUAL_MISS = 0.06;
const EARLY_MISS = 0.15;

/**
 * @param path Has `age` (steps since the pause), `speed` (signed) and its variance `doubt`,
 *   `trend` (the last ratio of speeds) and `miss` (how far off recent forecasts were).
 * @param duration Of the coming step, in units of 100 ms, or null after a pause.
 * @returns The step's `mean` and `variance`, and `carry`: how much of the last speed is in it.
 */
export function forecastStep(path, duration, pxPerDp) {
  const { age, speed } = path;
  if (duration === null || age === 0) {
    const spread = FIRST_STEP_DP * pxPerDp;
    return { mean: 0, variance: spread * spread, carry: 0 };
  }
  if (age === 1) {
    const first = Math.abs(speed);
    const least = SECOND_STEP_MIN_DP * pxPerDp;
    const gained = Math.min(least + SECOND_STEP_RATIO * first, SECOND_STEP_MAX_DP * pxPerDp);
    const size = (first + gained) * duration;
    return { mean: speed < 0 ? -size : size, variance: 0.25 * size * size, carry: 0 };
  }
  const carry = path.trend * duration;
  const mean = speed * carry;
  const spread = (USUAL_MISS + path.miss) * (mean < 0 ? -mean : mean) + pxPerDp;
  return { mean, variance: spread * spread + carry * carry * path.doubt, carry };
}

/** How the speed is changing. The more `doubt` in the two speeds, the more usual the answer. */
export function trendOf(speed, speedBefore, doubt) {
  const ratio = speedBefore === 0 ? 1 : speed / speedBefore;
  if (ratio > 1.1) return PEAK_TREND;
  const tolerance = 0.01 * speed * speed + 1;
  const sureness = tolerance / (tolerance + doubt);
  return USUAL_TREND + sureness * (clamp(ratio, MIN_TREND, 1) - USUAL_TREND);
}

/** The share by which forecasts are off, remembering the last few. */
export function missOf(missBefore, stepPx, forecast) {
  if (forecast.carry === 0) return EARLY_MISS;
  const miss = Math.abs(stepPx - forecast.mean) / (Math.abs(stepPx) + 1);
  return 0.4 * (missBefore + (miss < 1 ? miss : 1));
}
