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
