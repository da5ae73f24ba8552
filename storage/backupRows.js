import { APP_AMOUNTS, DAY_AMOUNTS, OUTAGE_AMOUNTS } from '../tracking/rollup/amounts.js';
import { FIRST_BELIEVABLE_DATE } from '../utils/dates.js';
import { addToTotals, registerApps } from './changes.js';

/** After a rescue, an amount may be taken back from a row that was lost. */
const atLeastZero = (amounts) => amounts.map((name) => `max(${name}, 0) AS ${name}`);

/** The `apps` and `days` of a backup. */
export async function readBackupRows(db) {
  const days = await db.getAllAsync(
    `SELECT date, wakeTs, wakeTime, ${atLeastZero(DAY_AMOUNTS)} FROM dayStat
     WHERE date >= ? ORDER BY date`,
    [FIRST_BELIEVABLE_DATE],
  );
  const appsByDate = new Map(days.map((day) => [day.date, (day.apps = [])]));
  const totals = await db.getAllAsync(
    `SELECT date, packageName, ${atLeastZero(APP_AMOUNTS)}
     FROM dailyAppTotal JOIN app ON app.id = appId ORDER BY date, packageName`,
  );
  for (const { date, ...app } of totals) appsByDate.get(date)?.push(app);
  const apps = await db.getAllAsync(
    `SELECT packageName, appLabel FROM app
     WHERE id IN (SELECT appId FROM dailyAppTotal) ORDER BY packageName`,
  );
  return { apps, days };
}

/**
 * The backup's days that this phone lacks. A date that it never watched is not its own, though an
 * outage or the night before its first day may have given it a row.
 */
export async function missingDays(db, backup) {
  const rows = await db.getAllAsync('SELECT date, watched FROM dayStat');
  const watched = new Map(rows.map((row) => [row.date, row.watched]));
  return backup.days.filter(
    (day) => !watched.has(day.date) || (watched.get(day.date) === 0 && day.watched > 0),
  );
}

/** Adds the backup's missing days. Call it inside a transaction. */
export async function addBackupRows(db, backup) {
  const days = await missingDays(db, backup);
  const dates = JSON.stringify(days.map((day) => day.date));
  const apps = days.flatMap(({ date, apps: own }) => own.map((app) => ({ date, ...app })));
  const labels = new Map(backup.apps.map((app) => [app.packageName, app.appLabel]));
  for (const app of await db.getAllAsync('SELECT packageName FROM app WHERE appLabel NOT NULL')) {
    labels.delete(app.packageName);
  }
  const ids = await registerApps(db, [...new Set(apps.map((app) => app.packageName))], labels);
  await db.runAsync(
    `UPDATE dayStat SET ${OUTAGE_AMOUNTS.map((name) => `${name} = 0`)}
     WHERE date IN (SELECT value FROM json_each(?))`,
    [dates],
  );
  await addToTotals(db, { days, apps }, ids);
}
