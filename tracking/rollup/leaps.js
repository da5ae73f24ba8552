import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { SESSION_AMOUNTS } from './amounts.js';

/*
 * A leap is a long step of the clock between two records. Most are a phone that was off. But if the
 * clock soon comes back to about where it was, the leap was false, and the rollup takes it back.
 */

export const LEAP_MS = 20 * millisecondsInHour;
/** A leap stands once the clock has held for this share of its length, or for a week. */
const DOUBTED_SHARE = 1 / 20;
const MAX_DOUBT_MS = 7 * millisecondsInDay;

/**
 * @typedef {object} Leap
 * @property {number} toTs The first time after it.
 * @property {boolean} isUnset It went to a clock that was not yet set.
 * @property {{ outages: object, wake: object }} before Those states as they stood.
 * @property {object | null} start The first `start` record since.
 * @property {object[]} entries What has been posted to the ledger since.
 */

/** Whether a believable time of `ts`, after `lastTs`, is the clock coming back from `leap`. */
export function comesBack(leap, lastTs, ts) {
  if (leap.isUnset) return true;
  const fromTs = leap.before.outages.lastTs;
  return ts >= fromTs - millisecondsInMinute && Math.abs(ts - fromTs) < Math.abs(ts - lastTs);
}

export function hasHeld(leap, ts) {
  const length = Math.abs(leap.toTs - leap.before.outages.lastTs);
  return ts - leap.toTs > Math.min(length * DOUBTED_SHARE, MAX_DOUBT_MS);
}

const TRUE_AT_ANY_TIME = [...SESSION_AMOUNTS, 'scrollMs', 'typingMs'];

/** What was done during a false leap, for `day`. Its nights, mornings and outages were false too. */
export const refiled = (entries, day) =>
  entries.map(({ packageName, amounts }) => ({
    day,
    packageName,
    amounts: Object.fromEntries(
      Object.entries(amounts).filter(([name]) => TRUE_AT_ANY_TIME.includes(name)),
    ),
  }));

/** The leap's `start` record, moved by `shift` to the time at which it really came. */
export function shiftedStart({ start, before }, shift) {
  const ts = Math.max(start.ts + shift, before.outages.lastTs ?? 0);
  return { ...start, ts, bootTs: start.bootTs === null ? null : start.bootTs + shift };
}
