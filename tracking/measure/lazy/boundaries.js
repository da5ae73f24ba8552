// When a row of height h goes by, the position leaps by 500 - h more than the content moved. In
// smooth motion that leap stands out from the steps on either side, and so measures the row.
import { ITEM_UNITS, itemAt } from './units.js';

/** The steps on either side of a boundary must differ by a ratio that a slowing list could show. */
const MIN_RATIO = 0.2;
const MAX_RATIO = 1.15;
/** The step before those must be within this share of their trend for the motion to be smooth. */
const SMOOTH = 0.06;
/**
 * The least leap that is believed, as a share of the step. In rough motion a forward leap needs
 * the most, since a step without a boundary between two with one looks just like it.
 */
const SMOOTH_LEAP = 0.1;
const BACKWARD_LEAP = 0.4;
const FORWARD_LEAP = 2;

/** The last three steps, latest first. A speed of 0 marks a step that is no use as a witness. */
export const newBoundaryWatch = () => ({ from: 0, duration: 0, speed1: 0, speed2: 0, speed3: 0 });

function findLeap(watch, to, speedAfter, pxPerDp) {
  const { from, duration, speed2: speedBefore, speed3 } = watch;
  const ratio = speedAfter / speedBefore;
  if (!(ratio > MIN_RATIO && ratio < MAX_RATIO)) return null;
  const trend = Math.sqrt(ratio);
  const direction = Math.sign(speedBefore);
  const stepPx = Math.abs(speedBefore) * trend * duration;
  const leap = (to - from) * direction - stepPx;

  const isSmooth = Math.abs(speedBefore - trend * speed3) < SMOOTH * Math.abs(speedBefore);
  const least = isSmooth ? SMOOTH_LEAP : leap > 0 ? FORWARD_LEAP : BACKWARD_LEAP;
  if (Math.abs(leap) < least * stepPx + 3 * pxPerDp) return null;
  // On the far side of a boundary, the list is less than one step into the lower row.
  const beyond = direction > 0 ? to : from;
  if (beyond % ITEM_UNITS > 1.5 * stepPx + 2 * pxPerDp) return null;
  return { leap, item: itemAt(beyond) };
}

/**
 * Takes each step. If the one before it passed a row boundary, returns the `leap` there and the
 * `item` that begins at it.
 *
 * @param plainStep A step shorter than this is a fair witness even if it changes `itemAt`.
 */
export function watchBoundaries(watch, from, to, duration, plainStep, pxPerDp) {
  const isPlain = itemAt(from) === itemAt(to) || Math.abs(to - from) < plainStep;
  const speed = duration !== null && isPlain ? (to - from) / duration : 0;
  const hasWitnesses = speed !== 0 && watch.speed2 !== 0 && watch.duration > 0;
  const boundary = hasWitnesses ? findLeap(watch, from, speed, pxPerDp) : null;
  watch.speed3 = watch.speed2;
  watch.speed2 = watch.speed1;
  watch.speed1 = speed;
  watch.from = from;
  watch.duration = duration ?? 0;
  return boundary;
}
