import { APP_AMOUNTS, DAY_AMOUNTS } from '../tracking/rollup/amounts.js';
import { totalOf } from '../utils/totals.js';
import { bulkInsert } from './bulkInsert.js';

const adding = (columns) => columns.map((name) => `${name} = ${name} + excluded.${name}`).join();
const valuesOf = (row, amounts) => amounts.map((name) => row[name]);

const saveApps = bulkInsert(
  'app',
  ['packageName', 'appLabel'],
  'UPDATE SET appLabel = excluded.appLabel WHERE excluded.appLabel <> coalesce(appLabel, 0)',
);
const saveScrollEvents = bulkInsert('scrollEvent', ['ts', 'appId', 'deltaPx', 'distanceUm']);
const saveScreenEvents = bulkInsert('screenOnEvent', ['ts', 'isOn']);
const saveSessions = bulkInsert(
  'scrollSession',
  ['id', 'appId', 'startTs', 'endTs', 'distanceUm'],
  'UPDATE SET endTs = excluded.endTs, distanceUm = excluded.distanceUm',
);
const saveBursts = bulkInsert(
  'typingBurst',
  ['id', 'appId', 'startTs', 'endTs'],
  'UPDATE SET endTs = excluded.endTs',
);
const addToAppTotals = bulkInsert(
  'dailyAppTotal',
  ['date', 'appId', ...APP_AMOUNTS],
  `UPDATE SET ${adding(APP_AMOUNTS)}`,
);
const addToDays = bulkInsert(
  'dayStat',
  ['date', 'wakeTs', 'wakeTime', ...DAY_AMOUNTS],
  `UPDATE SET ${adding(DAY_AMOUNTS)},
   wakeTs = coalesce(wakeTs, excluded.wakeTs), wakeTime = coalesce(wakeTime, excluded.wakeTime)`,
);

/** Stores the apps, with any `labels` that are known, and returns their ids by package name. */
export async function registerApps(db, packageNames, labels) {
  if (packageNames.length === 0) return new Map();
  await saveApps(
    db,
    packageNames.map((name) => [name, labels.get(name)]),
  );
  const rows = await db.getAllAsync(
    'SELECT key, app.id FROM json_each(?) JOIN app ON packageName = value',
    [JSON.stringify(packageNames)],
  );
  return new Map(rows.map(({ key, id }) => [packageNames[key], id]));
}

/** An amount that was taken back may leave nothing in its row. */
async function dropEmptied(db, table, amounts, rows) {
  const suspects = rows.filter((row) => amounts.every((name) => row[name] <= 0));
  if (suspects.length === 0) return;
  await db.runAsync(
    `DELETE FROM ${table} WHERE date IN (SELECT value FROM json_each(?))
     AND ${amounts.map((name) => `${name} = 0`).join(' AND ')}`,
    [JSON.stringify(suspects.map((row) => row.date))],
  );
}

/** Sets the all-time total to `totalSql`. Tracking began on the first date that was watched. */
const saveLifetime = (db, totalSql, params = []) =>
  db.runAsync(
    `INSERT OR REPLACE INTO lifetime (id, distanceUm, firstTrackedDate)
     SELECT 1, (${totalSql}), date FROM dayStat
     WHERE watched > 0 OR distanceUm > 0 ORDER BY date LIMIT 1`,
    params,
  );

export const recountLifetime = (db) => saveLifetime(db, 'SELECT sum(distanceUm) FROM dayStat');

/** Adds rows of amounts to the totals. `ids` holds each of their apps. */
export async function addToTotals(db, { days, apps }, ids) {
  if (days.length === 0) return;
  await addToAppTotals(
    db,
    apps.map((app) => [app.date, ids.get(app.packageName), ...valuesOf(app, APP_AMOUNTS)]),
  );
  await addToDays(
    db,
    days.map((day) => [day.date, day.wakeTs, day.wakeTime, ...valuesOf(day, DAY_AMOUNTS)]),
  );
  await dropEmptied(db, 'dailyAppTotal', APP_AMOUNTS, apps);
  await dropEmptied(db, 'dayStat', DAY_AMOUNTS, days);
  await saveLifetime(db, 'SELECT total(distanceUm) + ? FROM lifetime', [
    totalOf(days, 'distanceUm'),
  ]);
}

/** Writes one batch's `changes` from the rollup. Call it inside a transaction. */
export async function saveChanges(db, changes, labelsOf) {
  const { scrollEvents, screenEvents, sessions, bursts, apps } = changes;
  const packageNames = [
    ...new Set([...sessions, ...bursts, ...apps].map((row) => row.packageName)),
  ];
  const ids = await registerApps(db, packageNames, await labelsOf(packageNames));

  await saveScrollEvents(
    db,
    scrollEvents.map((event) => [
      event.ts,
      ids.get(event.packageName),
      event.deltaPx,
      event.distanceUm,
    ]),
  );
  await saveScreenEvents(
    db,
    screenEvents.map((event) => [event.ts, event.on]),
  );
  const spanRow = (span) => [span.id, ids.get(span.packageName), span.start, span.end];
  await saveSessions(
    db,
    sessions.map((session) => [...spanRow(session), session.distanceUm]),
  );
  await saveBursts(db, bursts.map(spanRow));
  await addToTotals(db, changes, ids);
}
