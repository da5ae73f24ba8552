import { dateOfDay } from '../../utils/dates.js';

export const AMOUNTS = ['distanceUm', 'estimatedUm', 'scrollMs', 'lateNightUm', 'firstHourUm'];
const NO_AMOUNTS = Object.fromEntries(AMOUNTS.map((amount) => [amount, 0]));

/**
 * What one batch of events adds to each day and app. Amounts are whole micrometres and
 * milliseconds, so sums are exact in any order.
 */
export function createLedger() {
  const days = new Map();

  function forDay(day) {
    if (!days.has(day)) days.set(day, { typingMs: 0, wake: null, apps: new Map() });
    return days.get(day);
  }

  function forApp(day, packageName) {
    const { apps } = forDay(day);
    if (!apps.has(packageName)) apps.set(packageName, { ...NO_AMOUNTS });
    return apps.get(packageName);
  }

  /** The additions as rows. A day's amounts are the sum of its apps'. */
  function rows() {
    const dayRows = [];
    const appRows = [];
    for (const [day, { typingMs, wake, apps }] of days) {
      const date = dateOfDay(day);
      const sums = { ...NO_AMOUNTS };
      for (const [packageName, amounts] of apps) {
        appRows.push({ date, packageName, ...amounts });
        for (const amount of AMOUNTS) sums[amount] += amounts[amount];
      }
      dayRows.push({ date, typingMs, wakeTs: wake?.ts, wakeTime: wake?.time, ...sums });
    }
    return { days: dayRows, apps: appRows };
  }

  return { forDay, forApp, rows };
}
