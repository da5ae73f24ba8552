import { millisecondsInDay } from 'date-fns/constants';
import { AMOUNTS } from '../tracking/rollup/ledger.js';
import { bulkInsert } from './bulkInsert.js';

const RAW_EVENTS_KEPT_MS = 2 * millisecondsInDay;

const adding = (columns) => columns.map((name) => `${name} = ${name} + excluded.${name}`).join();
const amountsOf = (row) => AMOUNTS.map((name) => row[name]);

const saveApps = bulkInsert(
  'app',
  ['packageName', 'appLabel'],
  'appLabel = coalesce(excluded.appLabel, appLabel)',
);
const saveScrollEvents = bulkInsert('scrollEvent', ['ts', 'appId', 'deltaPx', 'distanceUm']);
const saveScreenEvents = bulkInsert('screenOnEvent', ['ts', 'isOn']);
const saveSessions = bulkInsert(
  'scrollSession',
  ['id', 'appId', 'startTs', 'endTs', 'distanceUm'],
  'endTs = excluded.endTs, distanceUm = excluded.distanceUm',
);
const saveBursts = bulkInsert(
  'typingBurst',
  ['id', 'appId', 'startTs', 'endTs'],
  'endTs = excluded.endTs',
);
const addToAppTotals = bulkInsert('dailyAppTotal', ['date', 'appId', ...AMOUNTS], adding(AMOUNTS));
const addToDays = bulkInsert(
  'dayStat',
  ['date', 'wakeTs', 'wakeTime', 'typingMs', ...AMOUNTS],
  `${adding(['typingMs', ...AMOUNTS])},
   wakeTs = coalesce(wakeTs, excluded.wakeTs), wakeTime = coalesce(wakeTime, excluded.wakeTime)`,
);
const addToLifetime = bulkInsert(
  'lifetime',
  ['id', 'distanceUm', 'firstTrackedDate'],
  `${adding(['distanceUm'])}, firstTrackedDate = min(firstTrackedDate, excluded.firstTrackedDate)`,
);

/** Stores the apps with their newest labels, and returns their ids by package name. */
async function registerApps(db, packageNames, labelsOf) {
  if (packageNames.length === 0) return new Map();
  const labels = new Map(Object.entries(await labelsOf(packageNames)));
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

/** Writes one batch's `changes` from the rollup. Call it inside a transaction. */
export async function saveChanges(db, changes, labelsOf) {
  const { scrollEvents, screenEvents, sessions, bursts, apps, days } = changes;
  const packageNames = new Set([...sessions, ...bursts].map((span) => span.packageName));
  const ids = await registerApps(db, [...packageNames], labelsOf);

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
  await addToAppTotals(
    db,
    apps.map((app) => [app.date, ids.get(app.packageName), ...amountsOf(app)]),
  );
  await addToDays(
    db,
    days.map((day) => [day.date, day.wakeTs, day.wakeTime, day.typingMs, ...amountsOf(day)]),
  );
  await addToLifetime(
    db,
    days.filter((day) => day.distanceUm !== 0).map((day) => [1, day.distanceUm, day.date]),
  );
}

/** Deletes raw events older than two days. No total is worked out from them. */
export async function pruneRawEvents(db, now) {
  for (const table of ['scrollEvent', 'screenOnEvent']) {
    await db.runAsync(`DELETE FROM ${table} WHERE ts < ?`, [now - RAW_EVENTS_KEPT_MS]);
  }
}
