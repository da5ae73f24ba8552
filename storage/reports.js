import { roastTier } from '../tracking/roasts/tiers.js';
import { datesBetween, shiftDate } from '../utils/dates.js';

/* Everything that is read back from the totals, in millimetres and seconds. Ranges include both ends. */

const LABEL = 'coalesce(appLabel, packageName) AS appLabel';
const AMOUNTS = `
  estimatedUm / 1000.0 AS estimatedMm,
  round(scrollMs / 1000.0) AS scrollSeconds,
  lateNightUm / 1000.0 AS lateNightMm,
  firstHourUm / 1000.0 AS firstHourMm`;
const NO_AMOUNTS = { estimatedMm: 0, scrollSeconds: 0, lateNightMm: 0, firstHourMm: 0 };
const EMPTY_DAY = {
  totalMm: 0,
  ...NO_AMOUNTS,
  typingSeconds: 0,
  wakeTs: null,
  wakeTime: null,
  roastTier: 0,
};

function withEveryDate(rows, from, to, empty) {
  const byDate = new Map(rows.map((row) => [row.date, row]));
  return datesBetween(from, to).map((date) => byDate.get(date) ?? { date, ...empty });
}

/** The days that have anything stored. */
export async function readStoredDays(db, from, to) {
  const rows = await db.getAllAsync(
    `SELECT date, distanceUm / 1000.0 AS totalMm, ${AMOUNTS},
       round(typingMs / 1000.0) AS typingSeconds, wakeTs, wakeTime
     FROM dayStat WHERE date BETWEEN ? AND ? ORDER BY date`,
    [from, to],
  );
  return rows.map((row) => ({ ...row, roastTier: roastTier(row.totalMm) }));
}

export const readDays = async (db, from, to) =>
  withEveryDate(await readStoredDays(db, from, to), from, to, EMPTY_DAY);

export const readDailyAppTotals = (db, from, to) =>
  db.getAllAsync(
    `SELECT date, packageName, ${LABEL}, distanceUm / 1000.0 AS distanceMm, ${AMOUNTS}
     FROM dailyAppTotal JOIN app ON app.id = appId
     WHERE date BETWEEN ? AND ? ORDER BY date, packageName`,
    [from, to],
  );

export async function readAppDays(db, packageName, from, to) {
  const rows = await db.getAllAsync(
    `SELECT date, distanceUm / 1000.0 AS distanceMm, ${AMOUNTS}
     FROM dailyAppTotal
     WHERE date BETWEEN ? AND ? AND appId = (SELECT id FROM app WHERE packageName = ?)`,
    [from, to, packageName],
  );
  return withEveryDate(rows, from, to, { distanceMm: 0, ...NO_AMOUNTS });
}

async function rankApps(db, column, from, to, lastScrolledDate) {
  const rows = await db.getAllAsync(
    `SELECT packageName, ${LABEL}, rankedUm / 1000.0 AS distanceMm,
       1.0 * rankedUm / sum(rankedUm) OVER () AS share, scrollSeconds, mostlyEstimated
     FROM (
       SELECT appId,
         sum(${column}) FILTER (WHERE date <= ?) AS rankedUm,
         round(sum(scrollMs) / 1000.0) AS scrollSeconds,
         2 * sum(estimatedUm) > sum(distanceUm) AS mostlyEstimated
       FROM dailyAppTotal WHERE date BETWEEN ? AND ? GROUP BY appId
     ) JOIN app ON app.id = appId
     WHERE rankedUm > 0 ORDER BY rankedUm DESC, packageName`,
    [to, from, lastScrolledDate],
  );
  return rows.map((row) => ({ ...row, mostlyEstimated: row.mostlyEstimated === 1 }));
}

export const readApps = (db, from, to) => rankApps(db, 'distanceUm', from, to, to);

/** A night runs on into the next date, so that date helps to say whether an app is estimated. */
export const readNightApps = (db, from, to) =>
  rankApps(db, 'lateNightUm', from, to, shiftDate(to, 1));

/** One day with its top app, which is undefined if nothing was scrolled. */
export async function readDayWithTopApp(db, date) {
  const [day] = await readDays(db, date, date);
  const [top] = await readApps(db, date, date);
  return { ...day, topApp: top?.appLabel };
}

export const readRecordedApps = (db) => db.getAllAsync(`SELECT packageName, ${LABEL} FROM app`);

export async function readLifetime(db) {
  const row = await db.getFirstAsync(
    'SELECT distanceUm / 1000.0 AS allTimeMm, firstTrackedDate FROM lifetime',
  );
  return row ?? { allTimeMm: 0, firstTrackedDate: null };
}
