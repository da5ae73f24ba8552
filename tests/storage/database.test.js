import Sqlite from 'better-sqlite3';
import { copyFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { MIGRATIONS } from '../../storage/migrations.js';
import { createPhone, DAY, FEED, HOUR, intercept, MINUTE, NOTES } from '../support/phone.js';

const TABLES = [...MIGRATIONS.join().matchAll(/CREATE (?:TABLE|INDEX) (\w+)/g)].map(
  ([, name]) => name,
);

function zeroPage(path, sql, ...params) {
  const sqlite = new Sqlite(path);
  const page = sqlite.prepare(sql).pluck().get(params);
  sqlite.close();
  writeFileSync(path, readFileSync(path).fill(0, (page - 1) * 4096, page * 4096));
}
const zeroRoot = (path, name) =>
  zeroPage(path, 'SELECT rootpage FROM sqlite_schema WHERE name = ?', name);

/** 6.1 m over three days. The last 10 cm are counted, and are also still in the journal. */
async function closedPhone() {
  const phone = await createPhone();
  await phone.liveDays([1, 5]);
  await phone.recorder.record({ type: 'screen', on: true });
  await phone.recorder.record({ type: 'text', packageName: NOTES });
  await phone.scroll(100);
  await phone.tracker.tick();
  await phone.restartApp();
  await phone.clock.advance(MINUTE);
  return phone;
}

describe('a database that will not open, but is sound', () => {
  const refusing = (message) => (phone) => {
    let isRefusing = true;
    const around = (_name, call, [sql]) =>
      isRefusing && sql?.includes('journal_mode') ? Promise.reject(new Error(message)) : call();
    phone.restartApp({ openDatabase: async () => intercept(await phone.openDatabase(), around) });
    return () => (isRefusing = false);
  };
  const running = (sql, undo) => (phone) => {
    const sqlite = new Sqlite(phone.databasePath).exec(sql);
    return () => sqlite.exec(undo).close();
  };

  test.each([
    [
      'newer-database',
      running('PRAGMA user_version = 999', `PRAGMA user_version = ${MIGRATIONS.length}`),
    ],
    ['locked-database', running('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE', 'ROLLBACK')],
    ['disk-full', refusing('Error code 13: database or disk is full')],
    ['unreadable-database', refusing('disk I/O error')],
  ])('is reported as %s, and what is recorded meanwhile waits for it', async (problem, spoil) => {
    const phone = await closedPhone();
    const mend = spoil(phone);
    await phone.clock.advance(0);
    await phone.scroll(20, NOTES);
    await phone.tracker.saveSettings({ excludedPackages: [FEED] });
    expect(await phone.tracker.tick()).toMatchObject({ problem, loss: null });
    await expect(phone.day('2027-01-06')).rejects.toThrow('Your ');
    expect((await phone.tracker.lifetime()).allTimeMm).toBe(6100);
    expect(JSON.parse(phone.recorderFiles.orders).excludedPackages).toEqual([FEED]);

    mend();
    expect((await phone.tracker.tick()).problem).toBeNull();
    expect(await phone.allTimeMm()).toBe(6120);
  });
});

test('a disk that really fills is named, and nothing is lost', async () => {
  const phone = await createPhone();
  let db;
  await phone.restartApp({ openDatabase: async () => (db = await phone.openDatabase()) });
  await phone.tracker.tick();
  await db.execAsync('PRAGMA max_page_count = 1');
  await phone.scroll(2_000_000);
  for (let tries = 0; tries < 2; tries++) await phone.tracker.tick();
  expect((await phone.tracker.tick()).problem).toBe('disk-full');

  await db.execAsync('PRAGMA max_page_count = 1000000');
  expect(await phone.allTimeMm()).toBe(2_000_000);
});

describe('a damaged database', () => {
  test.each(TABLES)(
    'with the root page of %s zeroed is rescued, and counts on exactly',
    async (name) => {
      const phone = await closedPhone();
      zeroRoot(phone.databasePath, name);
      await phone.recorder.record({ type: 'text', packageName: NOTES });
      await phone.scroll(20);
      await phone.tracker.runInBackground();

      const { problem, loss } = await phone.tracker.tick();
      expect([problem, loss]).toEqual([null, { lostTables: name.includes('By') ? [] : [name] }]);
      const days = await phone.tracker.days('2027-01-06', '2027-01-08');
      expect(days.map((day) => day.totalMm)).toEqual([1000, 5000, 120]);
      expect(await phone.tracker.lifetime()).toEqual({
        allTimeMm: 6120,
        firstTrackedDate: '2027-01-06',
      });
      expect((await phone.tracker.today()).roast).not.toBeNull();
      await phone.restartApp();
      await phone.scroll(3);
      expect(await phone.allTimeMm()).toBe(6123);
    },
  );

  test('keeps the rows on both sides of a damaged page', async () => {
    const phone = await createPhone();
    await phone.liveDays(Array(400).fill(0.1));
    await phone.tracker.tick();
    await phone.restartApp();
    const leaf =
      "SELECT pageno FROM dbstat WHERE name = 'dailyAppTotal' AND pagetype = 'leaf' LIMIT 1 OFFSET 1";
    zeroPage(phone.databasePath, leaf);

    const days = await phone.tracker.appDays(FEED, '2027-01-06', '2028-02-09');
    const kept = days.filter((day) => day.distanceMm > 0);
    expect([kept[0], kept.at(-1)]).toEqual([days[0], days.at(-1)]);
    expect(kept.length).toBeGreaterThan(200);
    expect(await phone.allTimeMm()).toBe(40_000);
  });

  test('of version 1 is rescued and migrated', async () => {
    const phone = await createPhone({ now: '2027-01-07T08:00Z' });
    await phone.restartApp();
    copyFileSync('tests/fixtures/version-1/history.db', phone.databasePath);
    zeroRoot(phone.databasePath, 'dayStat');
    expect(await phone.allTimeMm()).toBe(35_200);
  });

  test('that cannot be read at all is kept until all data is deleted, and the loss is told', async () => {
    const phone = await closedPhone();
    const rubbish = readFileSync(phone.databasePath).fill(7, 0, 200);
    writeFileSync(phone.databasePath, rubbish);
    expect((await phone.tracker.tick()).loss).toEqual({
      lostTables: expect.any(Array),
      lostMm: 6100,
    });
    expect(readFileSync(phone.databasePath).equals(rubbish)).toBe(true);

    await phone.tracker.deleteAllData();
    expect((await phone.tracker.tick()).loss).toBeNull();
    expect([...phone.values.keys()]).toEqual(['settings']);
    await phone.tracker.close();
    expect(readdirSync(dirname(phone.databasePath))).toHaveLength(1);
  });
});

test('an emptied file is told of, until that is dismissed', async () => {
  const phone = await closedPhone();
  writeFileSync(phone.databasePath, '');
  await phone.scroll(9000);
  await phone.tracker.runInBackground();
  await phone.restartApp();
  expect((await phone.tracker.tick()).loss).toEqual({ lostMm: 6100 });
  await phone.tracker.dismissLoss();
  expect((await phone.tracker.tick()).loss).toBeNull();
});

test('with the app never opened, raw records go, from the future too, and so does their space', async () => {
  const phone = await createPhone();
  await phone.scroll(40_000_000);
  await phone.recorder.record({ type: 'screen', on: true, ts: phone.clock.now() + 5 * HOUR });
  await phone.tracker.tick();
  await phone.restartApp();
  expect(statSync(phone.databasePath).size).toBeGreaterThan(2e6);

  await phone.clock.advance(3 * DAY + HOUR);
  const sqlite = new Sqlite(phone.databasePath);
  const raw = sqlite.prepare('SELECT ts FROM scrollEvent UNION SELECT ts FROM screenOnEvent').all();
  sqlite.close();
  expect([raw, await phone.recorder.listJournal()]).toEqual([[], []]);
  expect(
    statSync(phone.databasePath).size + statSync(`${phone.databasePath}-wal`).size,
  ).toBeLessThan(1e5);
  expect(await phone.allTimeMm()).toBe(40_000_000);
});
