import { millisecondsInMinute } from 'date-fns/constants';
import { STRETCH_GAP_MS } from '../rollup/rollup.js';
import { mmToNextTier, roastTier } from './tiers.js';

/*
 * When to roast someone in the middle of scrolling. A `moment` is `{ now, totalMm, stretch, last }`:
 * today's distance, the latest stretch of nearly unbroken scrolling, and the last live roast as
 * `{ ts, tier }`, where `tier` is the tier that today had reached by then. Both may be missing.
 */

const LONG_STRETCH_MS = 20 * millisecondsInMinute;
const COOLDOWN_MS = 15 * millisecondsInMinute;
/** Scrolling that stopped longer ago than this is over. */
const STILL_GOING_MS = 15_000;
const MIN_SLEEP_MS = 45_000;
/** Faster than anyone keeps up, so that sleeping never overshoots a tier by much. */
const TOP_SPEED_MM_PER_MS = 1;

/** A clock set back cannot stretch the cooldown past its length. */
const cooldownLeft = ({ now, last }) =>
  last && Math.abs(now - last.ts) < COOLDOWN_MS
    ? Math.min(last.ts + COOLDOWN_MS - now, COOLDOWN_MS)
    : 0;

/** When the stretch completes a 20 minutes that has not had its roast yet. */
function nextLongMark({ stretch, last }) {
  const roastedMs = last && last.ts <= stretch.end + STILL_GOING_MS ? last.ts - stretch.start : 0;
  const marksRoasted = Math.max(0, Math.floor(roastedMs / LONG_STRETCH_MS));
  return stretch.start + (marksRoasted + 1) * LONG_STRETCH_MS;
}

function reachedNewTier({ totalMm, stretch, last }) {
  const tierBefore = roastTier(totalMm - stretch.distanceUm / 1000);
  return roastTier(totalMm) > Math.max(tierBefore, last?.tier ?? 0);
}

/** Why a roast is due now: 'tier', 'stretch' or null. */
export function liveRoastReason(moment) {
  const { now, stretch } = moment;
  if (!stretch || Math.abs(now - stretch.end) > STILL_GOING_MS) return null;
  if (cooldownLeft(moment) > 0) return null;
  if (reachedNewTier(moment)) return 'tier';
  return stretch.end >= nextLongMark(moment) ? 'stretch' : null;
}

/** The earliest time at which more scrolling could make a roast due. */
export function nextLiveCheck(moment, nextMidnight) {
  const { now, totalMm, stretch } = moment;
  const waits = [mmToNextTier(totalMm) / TOP_SPEED_MM_PER_MS, LONG_STRETCH_MS, nextMidnight - now];
  if (stretch && now - stretch.end <= STRETCH_GAP_MS) {
    waits.push(reachedNewTier(moment) ? 0 : nextLongMark(moment) - now);
  }
  return now + Math.ceil(Math.max(Math.min(...waits), MIN_SLEEP_MS, cooldownLeft(moment)));
}
