import Sqlite from 'better-sqlite3';
import { copyFileSync } from 'node:fs';
import { readTotals } from '../../scripts/node/replayTrace.js';
import { createTracker } from '../../services/tracker.js';
import { createDatabase } from '../../storage/database.js';
import totals from '../fixtures/version-1/totals.json';
import { FEED } from '../support/phone.js';
import { createTestPlatform } from '../support/platform.js';

/** The database was saved at 07:10, in the first hour, with a session open at position 5000. */
function platformWithFixture() {
  const platform = createTestPlatform({ now: '2027-01-07T07:10:04Z' });
  copyFileSync('tests/fixtures/version-1/history.db', platform.databasePath);
  platform.recorderFiles.service = 'running';
  return platform;
}

test('a version 1 database opens whole', async () => {
  const database = createDatabase(platformWithFixture());
  expect(await database.run(readTotals)).toMatchObject(totals);
  await database.close();
});

test('it carries on with its open session, baseline and first hour, and resends no summary', async () => {
  const platform = platformWithFixture();
  const tracker = createTracker(platform);
  await platform.keyValues.setItem('settings', '{"midnightSummary":true}');
  const place = { className: 'android.view.View', scrollY: 5500, maxScrollY: 90_000 };
  await platform.recorder.record({ type: 'scroll', packageName: FEED, ...place });
  await tracker.runInBackground();

  const before = totals.days.at(-1);
  expect(await tracker.days(before.date, before.date)).toMatchObject([
    {
      totalMm: expect.closeTo(before.totalMm + 50),
      firstHourMm: before.firstHourMm + 50,
      scrollSeconds: before.scrollSeconds + 4,
    },
  ]);
  expect(platform.notifier.posted).toEqual([]);
  await tracker.close();
});

test('its dates with no row are not tracked, and rows from an unset clock join the first date', async () => {
  const platform = platformWithFixture();
  new Sqlite(platform.databasePath)
    .exec(
      `INSERT INTO dayStat VALUES ('1969-12-31', 0, 0, 0, 9000, 0, 0, NULL, NULL),
         ('1970-01-01', 9000, 0, 0, 0, 0, 0, NULL, NULL), ('2027-01-02', 0, 0, 0, 1000, 0, 0, NULL, NULL),
         ('2027-01-03', 1000, 0, 0, 0, 0, 0, NULL, NULL);
       INSERT INTO dailyAppTotal VALUES ('1970-01-01', 1, 9000, 0, 0, 0, 0), ('2027-01-03', 1, 1000, 0, 0, 0, 0);
       UPDATE lifetime SET distanceUm = distanceUm + 10000, firstTrackedDate = '1970-01-01'`,
    )
    .close();
  const tracker = createTracker(platform);

  const days = await tracker.days('2027-01-02', '2027-01-07');
  expect(days.map((day) => day.coverage).join()).toBe('none,full,none,none,full,full');
  expect(await tracker.apps('1900-01-01', '2027-01-03')).toEqual(
    await tracker.apps('2027-01-03', '2027-01-03'),
  );
  expect([days[0].lateNightMm, days[1].totalMm]).toEqual([1, 10]);
  expect(await tracker.lifetime()).toEqual({
    allTimeMm: totals.allTimeMm + 10,
    firstTrackedDate: '2027-01-03',
  });
  await tracker.close();
});

test('its journal is read on from where it was left, and its deck still deals', async () => {
  const platform = platformWithFixture();
  const scroll = {
    type: 'scroll',
    ts: platform.clock.now(),
    packageName: FEED,
    deltaX: 0,
    deltaY: 100,
  };
  const line = `${JSON.stringify(scroll)}\n`;
  platform.recorderFiles['journal:1799279990001'] = line.padEnd(7646, '\n') + line;
  const tracker = createTracker(platform);
  await tracker.tick();

  expect((await tracker.lifetime()).allTimeMm).toBe(totals.allTimeMm + 10);
  expect((await tracker.today()).roast.text).toEqual(expect.any(String));
  await tracker.close();
});
