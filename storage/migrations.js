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
];
