import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistance } from '../../utils/distance.js';
import { shortLabel } from '../../utils/labels.js';
import { lateNightWindow } from '../nights.js';
import { lengthOf, LONGEST_STEP_MS, SITTING_GAP_MS } from '../rollup/sitting.js';
import { shownTier, TIER_STARTS_MM, TOP_TIER } from './tiers.js';

/* When to roast someone in the middle of scrolling. A `moment` is as in facts.js. */

export const LIVE_ROAST_GAP_MINUTES = 15;
const COOLDOWN_MS = LIVE_ROAST_GAP_MINUTES * millisecondsInMinute;
/** A sitting earns a roast, one tier harsher, for each of these. */
const STAGE_MS = 20 * millisecondsInMinute;
const FIRST_ALERT_TIER = 2;
/** Scrolling that stopped longer ago than this is over. */
const STILL_GOING_MS = 15_000;
const MIN_REST_MS = 45_000;
/**
 * A view that gives no deltas is taken to move this much faster than the latest sitting did. Until
 * that has gone on for a while, it is taken to move faster than most people keep up.
 */
const PACE_MARGIN = 1.25;
const BRISK_PACE = { mm: 600, ms: 2000 };

/**
 * @typedef {object} LastRoast
 * @property {number | null} ts
 * @property {string | null} date
 * @property {number} dayTier The tier that `date` had reached by then.
 * @property {{ start: number, stage: number, tier: number } | null} sitting
 *
 * @typedef {Record<'pixels' | 'pixelsPerMs' | 'longestStepMs' | 'expiresAt' | 'lastScrollAt' |
 *   'sittingDueAt' | 'pauseMs' | 'sittingMs', number>} ScrollBudget What the recorder counts down.
 *   ScrollBudget.kt explains each field.
 */

/** A clock set back cannot stretch the cooldown past its length. */
const cooldownLeft = (now, { ts }) =>
  ts !== null && Math.abs(now - ts) < COOLDOWN_MS
    ? Math.min(ts + COOLDOWN_MS - now, COOLDOWN_MS)
    : 0;

const nextAlertTier = ({ day }, last) =>
  Math.max(last.date === day.date ? last.dayTier + 1 : 0, FIRST_ALERT_TIER);

const roastedIn = ({ start }, last) =>
  last.sitting?.start === start ? last.sitting : { stage: 0, tier: 0 };

/**
 * The roast that is due now, or null. A tier that was reached between roasts stays due until
 * scrolling next goes on.
 *
 * @param {LastRoast} last
 * @returns {{ tier: number, isAboutSitting: boolean, last: LastRoast } | null}
 */
export function dueRoast(moment, last, settings) {
  const { now, wall, day, sitting } = moment;
  if (!sitting || Math.abs(now - sitting.end) > STILL_GOING_MS) return null;
  if (cooldownLeft(now, last) > 0) return null;
  const before = roastedIn(sitting, last);
  const stage = Math.floor(lengthOf(sitting) / STAGE_MS);
  const dayTier = shownTier(day.totalMm);
  if (stage === before.stage && dayTier < nextAlertTier(moment, last)) return null;

  const mm = Math.max(day.totalMm, sitting.distanceUm / 1000);
  const base = shownTier(mm, lateNightWindow(settings).contains(wall));
  const tier = Math.min(Math.max(base + stage, before.tier + stage - before.stage), TOP_TIER);
  return {
    tier,
    isAboutSitting: stage > 0,
    last: { ts: now, date: day.date, dayTier, sitting: { start: sitting.start, stage, tier } },
  };
}

export function liveTitle({ day, sitting }, { isAboutSitting }, { units }) {
  if (!isAboutSitting) return `${formatDistance(day.totalMm, units)} scrolled today`;
  const minutes = Math.floor(lengthOf(sitting) / millisecondsInMinute);
  const app = shortLabel(sitting.appLabel ?? 'one app');
  return `${minutes} minutes${sitting.isOneApp ? '' : ', mostly'} in ${app}`;
}

/** How much scrolling the recorder may let by before a roast could be due. */
export function nextLiveCheck(moment, last, screen, nextMidnight) {
  const { now, day, sitting } = moment;
  const mmPerPx = Math.max(screen.mmPerPxX, screen.mmPerPxY);
  const nextTierMm = TIER_STARTS_MM[nextAlertTier(moment, last) - 1] ?? Number.MAX_SAFE_INTEGER;
  const { distanceUm = 0, movingMs = 0 } = sitting ?? {};
  const mmPerMs = (distanceUm / 1000 + BRISK_PACE.mm) / (movingMs + BRISK_PACE.ms);
  const isSitting = sitting !== null && Math.abs(now - sitting.end) <= SITTING_GAP_MS;
  return {
    scrollTaskAfter: now + Math.max(MIN_REST_MS, cooldownLeft(now, last)),
    scrollBudget: {
      pixels: Math.floor((nextTierMm - day.totalMm) / mmPerPx) - 1,
      pixelsPerMs: (PACE_MARGIN * mmPerMs) / mmPerPx,
      longestStepMs: LONGEST_STEP_MS,
      expiresAt: nextMidnight,
      lastScrollAt: isSitting ? sitting.end : 0,
      sittingDueAt: isSitting ? sitting.start + (roastedIn(sitting, last).stage + 1) * STAGE_MS : 0,
      pauseMs: SITTING_GAP_MS,
      sittingMs: STAGE_MS,
    },
  };
}
