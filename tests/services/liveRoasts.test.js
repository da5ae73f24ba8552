import * as fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../storage/settings.js';
import { dueRoast } from '../../tracking/roasts/live.js';
import { createPhone, HOUR, MINUTE, NOTES, SECOND } from '../support/phone.js';

const LIVE = { liveRoasts: true };
const titles = (phone) => phone.posted('roast').map((note) => note.title);
const minutesIn = (phone, start) => phone.posted('roast').map(({ ts }) => (ts - start) / MINUTE);

test.each([[{}], [{ ...LIVE, roastLevel: 'off' }]])('none comes with %j', async (settings) => {
  const phone = await createPhone({ settings });
  await phone.keepScrolling({ mm: 400, everyMs: 5 * SECOND, forMs: 25 * MINUTE });
  expect([phone.notifier.posted, phone.taskRuns]).toEqual([[], 0]);
});

test('the first comes at 50 m, and costs one start', async () => {
  const phone = await createPhone({ settings: LIVE });
  await phone.keepScrolling({ mm: 500, everyMs: 5 * SECOND, forMs: 10 * MINUTE });
  expect([titles(phone), phone.taskRuns]).toEqual([['50.0 m scrolled today'], 1]);
});

test('short visits get one for each tier, even if it is reached during the wait', async () => {
  const phone = await createPhone({ settings: LIVE });
  for (let visit = 0; visit < 12; visit++) {
    await phone.keepScrolling({ mm: 1500, everyMs: 2 * SECOND, forMs: 30 * SECOND });
    await phone.clock.advance(100 * SECOND);
  }
  expect(titles(phone)).toEqual(['50.0 m scrolled today', '203.0 m scrolled today']);
  expect(phone.notifier.showing()).toHaveLength(1);
});

test("each 20 minutes gets one, which names the sitting's app and not the day's", async () => {
  const phone = await createPhone({ settings: LIVE });
  await phone.scroll(30_000);
  await phone.clock.advance(HOUR);
  const start = phone.clock.now();
  await phone.keepScrolling({ mm: 100, everyMs: MINUTE, forMs: 45 * MINUTE, packageName: NOTES });
  await phone.keepScrolling({ mm: 100, everyMs: MINUTE, forMs: 20 * MINUTE });
  expect(minutesIn(phone, start)).toEqual([20, 40, 60]);
  expect(titles(phone)).toEqual([
    '20 minutes in Notes',
    '40 minutes in Notes',
    '60 minutes, mostly in Notes',
  ]);
  expect(
    phone
      .posted('roast')
      .map((note) => note.body)
      .join(),
  ).not.toContain('Feed');
});

test('a sitting over midnight goes on', async () => {
  const phone = await createPhone({ now: '2027-01-06T22:45Z', settings: LIVE });
  await phone.keepScrolling({ mm: 400, everyMs: 5 * SECOND, forMs: 82 * MINUTE });
  expect(titles(phone).at(-1)).toBe('80 minutes in Feed');
});

describe('the tier', () => {
  function tiersOver(minutes, start, todayMmAt) {
    let last = { ts: null };
    const tiers = [];
    for (let minute = 0; minute <= minutes; minute++) {
      const now = Date.parse(start) + minute * MINUTE;
      const day = { date: new Date(now).toISOString().slice(0, 10), totalMm: todayMmAt(minute) };
      const sitting = { start: Date.parse(start), end: now, distanceUm: minute * 100_000 };
      const due = dueRoast({ now, wall: now, day, sitting }, last, DEFAULT_SETTINGS);
      if (due) tiers.push(due.tier);
      last = due?.last ?? last;
    }
    return tiers;
  }

  test('rises for each 20 minutes, however slow the scrolling', () => {
    expect(tiersOver(120, '2027-01-06T12:00Z', (minute) => minute * 100)).toEqual([
      1, 2, 3, 4, 5, 5,
    ]);
  });

  test('does not fall when the day turns over', () => {
    const todayMmAt = (minute) => (minute < 15 ? 160_000 : 100);
    expect(tiersOver(40, '2027-01-06T23:45Z', todayMmAt)).toEqual([3, 4, 5]);
  });
});

test('sittings with a real break between them do not add up, and cost no start', async () => {
  const phone = await createPhone({ settings: LIVE });
  for (let sitting = 0; sitting < 3; sitting++) {
    await phone.keepScrolling({ mm: 50, everyMs: 30 * SECOND, forMs: 15 * MINUTE });
    await phone.clock.advance(3 * MINUTE);
  }
  expect([phone.notifier.posted, phone.taskRuns]).toEqual([[], 0]);
});

test('none is posted by opening the app, and it goes when either switch is off', async () => {
  for (const patch of [{ roastLevel: 'off' }, { liveRoasts: false }]) {
    const phone = await createPhone({ settings: LIVE });
    await phone.scroll(52_000);
    await phone.tracker.resume();
    expect(phone.notifier.posted).toEqual([]);
    await phone.tracker.runInBackground();
    expect(phone.notifier.showing()).toMatchObject([{ title: '52.0 m scrolled today' }]);
    await phone.tracker.saveSettings(patch);
    expect(phone.notifier.showing()).toEqual([]);
  }
});

test('the limit holds however the scrolling goes, and across deleting all data', () => {
  const bout = fc.record({
    mm: fc.integer({ min: 10, max: 9000 }),
    everyMs: fc.integer({ min: 10 * SECOND, max: 80 * SECOND }),
    forMs: fc.integer({ min: MINUTE, max: 30 * MINUTE }),
    restMs: fc.integer({ min: 0, max: 20 * MINUTE }),
    deletes: fc.boolean(),
  });
  let seen = 0;
  const property = fc.asyncProperty(fc.array(bout, { maxLength: 4 }), async (bouts) => {
    const phone = await createPhone({ now: '2027-01-06T23:20Z', settings: LIVE });
    for (const { restMs, deletes, ...scrolling } of bouts) {
      await phone.keepScrolling(scrolling);
      const before = phone.notifier.posted.length;
      if (deletes) await phone.tracker.deleteAllData();
      await phone.clock.advance(restMs + 20 * SECOND);
      await phone.tracker.runInBackground();
      expect(phone.notifier.posted).toHaveLength(before);
    }
    const minutes = minutesIn(phone, 0);
    seen += minutes.length;
    expect(minutes.filter((each, index) => each - minutes[index - 1] < 15 - 1e-6)).toEqual([]);
    await phone.tracker.close();
  });
  return fc.assert(property, { seed: 5, numRuns: 25 }).then(() => expect(seen).toBeGreaterThan(10));
});
