import { dateOfDay } from '../../utils/dates.js';
import { APP_AMOUNTS, DAY_AMOUNTS, zeroes } from './amounts.js';

const NO_APP_AMOUNTS = zeroes(APP_AMOUNTS);
const NO_DAY_AMOUNTS = zeroes(DAY_AMOUNTS);

/** What some events add to each day and app. */
export function createLedger() {
  const days = new Map();

  function pageOf(day) {
    if (!days.has(day)) days.set(day, { own: { ...NO_DAY_AMOUNTS }, apps: new Map(), wake: null });
    return days.get(day);
  }

  /** The amounts that belong to no app. */
  const forDay = (day) => pageOf(day).own;

  function forApp(day, packageName) {
    const { apps } = pageOf(day);
    if (!apps.has(packageName)) apps.set(packageName, { ...NO_APP_AMOUNTS });
    return apps.get(packageName);
  }

  /** Every amount so far, as plain JSON that `post` takes. */
  const entries = () =>
    [...days].flatMap(([day, { own, apps }]) => [
      { day, packageName: null, amounts: { ...own } },
      ...[...apps].map(([packageName, amounts]) => ({ day, packageName, amounts: { ...amounts } })),
    ]);

  function post(posted, sign = 1) {
    for (const { day, packageName, amounts } of posted) {
      const sums = packageName === null ? forDay(day) : forApp(day, packageName);
      for (const [name, amount] of Object.entries(amounts)) sums[name] += sign * amount;
    }
  }

  /** The additions as rows. A day's amounts include the sum of its apps'. */
  function rows() {
    const dayRows = [];
    const appRows = [];
    for (const [day, { own, apps, wake }] of days) {
      const date = dateOfDay(day);
      const sums = { ...own };
      for (const [packageName, amounts] of apps) {
        appRows.push({ date, packageName, ...amounts });
        for (const amount of APP_AMOUNTS) sums[amount] += amounts[amount];
      }
      dayRows.push({ date, wakeTs: wake?.ts, wakeTime: wake?.time, ...sums });
    }
    return { days: dayRows, apps: appRows };
  }

  function setWake(day, wake) {
    pageOf(day).wake ??= wake;
  }

  /** Undoes `posted`. A day that is then not watched loses its wake too. */
  function takeBack(posted) {
    post(posted, -1);
    for (const { day } of posted) {
      if (pageOf(day).own.watched <= 0) pageOf(day).wake = null;
    }
  }

  return { forDay, forApp, setWake, entries, post, takeBack, rows };
}
