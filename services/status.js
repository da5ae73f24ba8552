import { readLoss } from '../storage/loss.js';
import { lateNightWindow } from '../tracking/nights.js';
import { dateAt, dateOfDay, shiftDate, wallTimeOn } from '../utils/dates.js';
import { openHistory, readRecorderStatus } from './history.js';

/**
 * @typedef {object} Status What every screen needs to know. The tick adds `revision`, which changes
 *   with the totals, and `problem`: a lasting failure's key in StatusBanner, or null.
 * @property {string} today
 * @property {string} night The date of the latest night that has begun.
 * @property {boolean} isLate
 * @property {'running' | 'stalled' | 'off' | 'unknown'} service
 * @property {boolean} paused
 * @property {import('../tracking/coverage.js').Coverage} [coverage] Today's.
 * @property {import('../storage/loss.js').Loss | null} loss
 * @property {boolean} uses24Hours
 */

/** @returns {Promise<Status>} */
export async function readStatus(deps) {
  const { clock, database, keyValues, settingsStore } = deps;
  const lateNight = lateNightWindow(await settingsStore.read());
  const wall = wallTimeOn(clock);
  const today = dateAt(wall);
  const night = dateOfDay(lateNight.nightAt(wall));
  const recording = await readRecorderStatus(deps);
  // Catch-up reports a database that cannot be read.
  const days = await database
    .run(async (db) => (await openHistory(db, deps, recording)).days(shiftDate(today, -1), today))
    .catch(() => []);
  // A night that holds scrolling has begun, even if the window has since been moved later.
  const scrolledNight = days.findLast((day) => day.lateNightMm > 0 && day.date > night);

  return {
    today,
    night: scrolledNight?.date ?? night,
    isLate: lateNight.contains(wall),
    service: recording.service,
    paused: recording.paused,
    coverage: days.at(-1)?.coverage,
    loss: await readLoss(keyValues),
    uses24Hours: clock.uses24Hours(),
  };
}
