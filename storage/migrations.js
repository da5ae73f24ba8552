/**
 * Entry N takes the database from version N to N + 1. Released entries never change: add another.
 * Distances are whole micrometres (Um) and durations whole milliseconds (Ms), so sums are exact.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE app (
    id INTEGER PRIMARY KEY,
    packageName TEXT NOT NULL UNIQUE,
    appLabel TEXT
  );
  CREATE TABLE scrollEvent (
    id INTEGER PRIMARY KEY,
    ts INTEGER NOT NULL,
    appId INTEGER NOT NULL,
    deltaPx INTEGER NOT NULL,
    distanceUm INTEGER NOT NULL
  );
  CREATE INDEX scrollEventByTime ON scrollEvent (ts);
  CREATE TABLE screenOnEvent (
    ts INTEGER NOT NULL,
    isOn INTEGER NOT NULL
  );
  CREATE TABLE scrollSession (
    id INTEGER PRIMARY KEY,
    appId INTEGER NOT NULL,
    startTs INTEGER NOT NULL,
    endTs INTEGER NOT NULL,
    distanceUm INTEGER NOT NULL
  );
  CREATE TABLE typingBurst (
    id INTEGER PRIMARY KEY,
    appId INTEGER NOT NULL,
    startTs INTEGER NOT NULL,
    endTs INTEGER NOT NULL
  );
  CREATE TABLE dailyAppTotal (
    date TEXT NOT NULL,
    appId INTEGER NOT NULL,
    distanceUm INTEGER NOT NULL,
    estimatedUm INTEGER NOT NULL,
    scrollMs INTEGER NOT NULL,
    lateNightUm INTEGER NOT NULL,
    firstHourUm INTEGER NOT NULL,
    PRIMARY KEY (date, appId)
  ) WITHOUT ROWID;
  CREATE TABLE dayStat (
    date TEXT PRIMARY KEY,
    distanceUm INTEGER NOT NULL,
    estimatedUm INTEGER NOT NULL,
    scrollMs INTEGER NOT NULL,
    lateNightUm INTEGER NOT NULL,
    firstHourUm INTEGER NOT NULL,
    typingMs INTEGER NOT NULL,
    wakeTs INTEGER,
    wakeTime TEXT
  ) WITHOUT ROWID;
  CREATE TABLE lifetime (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    distanceUm INTEGER NOT NULL,
    firstTrackedDate TEXT NOT NULL
  );
  CREATE TABLE memo (
    name TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );
  `,
  // Rows from a clock that was not set move to the first believable date. A row that holds only a
  // night, from before the first day's own records, is not a watched day.
  `
  ALTER TABLE dayStat ADD COLUMN untrackedMs INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE dayStat ADD COLUMN nightUntrackedMs INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE dayStat ADD COLUMN watched INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX dayStatByDistance ON dayStat (distanceUm);
  CREATE TEMP TABLE firstDay AS SELECT min(date) AS date FROM dayStat
    WHERE date >= '2025' AND (distanceUm > 0 OR typingMs > 0 OR wakeTs NOT NULL)
    HAVING count(*) > 0;

  INSERT INTO dailyAppTotal
    SELECT firstDay.date, appId, sum(distanceUm), sum(estimatedUm), sum(scrollMs), 0, 0
    FROM dailyAppTotal, firstDay WHERE dailyAppTotal.date < '2025' GROUP BY appId
    ON CONFLICT DO UPDATE SET distanceUm = distanceUm + excluded.distanceUm,
      estimatedUm = estimatedUm + excluded.estimatedUm, scrollMs = scrollMs + excluded.scrollMs;
  UPDATE dayStat SET (distanceUm, estimatedUm, scrollMs, typingMs) = (
    SELECT sum(distanceUm), sum(estimatedUm), sum(scrollMs), sum(typingMs) FROM dayStat
    WHERE date < '2025' OR date IN firstDay
  ) WHERE date IN firstDay;
  DELETE FROM dailyAppTotal WHERE date < '2025' AND EXISTS (SELECT * FROM firstDay);
  DELETE FROM dayStat WHERE date < '2025' AND EXISTS (SELECT * FROM firstDay);

  UPDATE dayStat SET watched = 1 WHERE date >= (SELECT date FROM firstDay);
  INSERT OR REPLACE INTO lifetime SELECT 1, (SELECT sum(distanceUm) FROM dayStat), date FROM firstDay;
  DROP TABLE firstDay;
  `,
];

export const versionOf = async (db) => (await db.getFirstAsync('PRAGMA user_version')).user_version;

/** Call it inside a transaction. */
export async function migrate(db, target = MIGRATIONS.length) {
  for (let version = await versionOf(db); version < target; version++) {
    await db.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}`);
  }
}
