import * as fc from 'fast-check';
import catalogue from '../../tracking/roasts/catalogue.json';
import { createPhone, DAY, HOUR, MINUTE, SECOND } from '../support/phone.js';

const LIVE = { liveRoasts: true };

/** The catalogue entry that a shown text was made from. */
function lineOf(shown) {
  const matches = catalogue.filter(({ text }) => {
    const fixed = text.replace(/[.?()]/g, '\\$&');
    return new RegExp(`^${fixed.replace(/\{\w+\}/g, '.+')}$`, 'm').test(shown);
  });
  expect(matches).toHaveLength(1);
  return matches[0];
}

async function lineAfter(phone, mm) {
  await phone.scroll(mm);
  await phone.tracker.tick();
  return lineOf(await phone.tracker.roast());
}

describe("Today's roast", () => {
  test('is absent before any scrolling, mild by default, and hidden when off', async () => {
    const phone = await createPhone();
    expect(await phone.tracker.roast()).toBeNull();
    expect(await lineAfter(phone, 100)).toMatchObject({ tier: 0, level: 'mild' });
    await phone.tracker.saveSettings({ roastLevel: 'off' });
    expect(await phone.tracker.roast()).toBeNull();
  });

  test('holds through refreshes and restarts, and moves on with scrolling, tier, level and day', async () => {
    const phone = await createPhone();
    const first = await lineAfter(phone, 1000);
    await phone.clock.advance(HOUR);
    await phone.reboot();
    expect(await lineAfter(phone, 1000)).toBe(first);

    const lines = [first, await lineAfter(phone, 5000), await lineAfter(phone, 3000)];
    await phone.tracker.saveSettings({ roastLevel: 'savage' });
    lines.push(await lineAfter(phone, 0));
    await phone.clock.advance(DAY);
    lines.push(await lineAfter(phone, 10_000));
    expect(new Set(lines).size).toBe(5);
    expect(lines.map(({ level, tier }) => `${level} ${tier}`)).toEqual([
      'mild 0',
      'mild 0',
      'mild 1',
      'savage 1',
      'savage 1',
    ]);
  });

  test('is one tier higher late at night, up to 5, without changing the stored tier', async () => {
    const phone = await createPhone({ now: '2027-01-06T01:00Z' });
    expect((await lineAfter(phone, 50_000)).tier).toBe(3);
    expect((await phone.day('2027-01-06')).roastTier).toBe(2);
    expect((await lineAfter(phone, 950_000)).tier).toBe(5);
  });

  test('and the summaries use up a tier before a line returns, and never repeat in a row', async () => {
    const phone = await createPhone({ settings: { midnightSummary: true } });
    const ids = [];
    for (let day = 0; day < 18; day++) {
      ids.push((await lineAfter(phone, 100)).id);
      await phone.reboot();
      await phone.clock.advance(DAY);
      ids.push(lineOf(phone.notifier.posted.at(-1).body).id);
    }
    for (const start of [0, 12, 24]) expect(new Set(ids.slice(start, start + 12)).size).toBe(12);
    expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
  });
});

describe('a live roast', () => {
  const minutesIn = (phone, start) => phone.posted('roast').map(({ ts }) => (ts - start) / MINUTE);

  test.each([[{}], [{ ...LIVE, roastLevel: 'off' }]])('never comes with %j', async (settings) => {
    const phone = await createPhone({ settings });
    await phone.keepScrolling({ mm: 400, everyMs: 5 * SECOND, forMs: 25 * MINUTE });
    expect([phone.notifier.posted, phone.taskRuns]).toEqual([[], 0]);
  });

  test('follows a new tier within a minute, then waits out 15 minutes, and replaces the last', async () => {
    const phone = await createPhone({ settings: LIVE });
    const start = phone.clock.now();
    // 6 m a minute: 10 m after 1 min 35 s, 50 m after 8 min 15 s, 150 m after 25 min.
    await phone.keepScrolling({ mm: 500, everyMs: 5 * SECOND, forMs: 33 * MINUTE });
    const [first, ...rest] = minutesIn(phone, start);
    expect(first).toBeGreaterThan(1.5);
    expect(first).toBeLessThan(2.5);
    expect(rest).toEqual([first + 15, first + 30]);
    expect(phone.posted('roast').map((note) => lineOf(note.body).tier)).toEqual([1, 2, 3]);
    expect(phone.notifier.showing()).toHaveLength(1);
    expect(phone.taskRuns).toBeLessThan(7);
  });

  test('follows each 20 minutes of nearly unbroken scrolling', async () => {
    const phone = await createPhone({ settings: LIVE });
    const start = phone.clock.now();
    await phone.keepScrolling({ mm: 100, everyMs: MINUTE, forMs: 45 * MINUTE });
    expect(minutesIn(phone, start)).toEqual([20, 40]);
    expect(phone.posted('roast')[0].title).toBe('20 minutes of scrolling');
  });

  test('does not add up stretches with a real break between them', async () => {
    const phone = await createPhone({ settings: LIVE });
    for (let stretch = 0; stretch < 3; stretch++) {
      await phone.keepScrolling({ mm: 50, everyMs: 30 * SECOND, forMs: 15 * MINUTE });
      await phone.clock.advance(3 * MINUTE);
    }
    expect(phone.notifier.posted).toEqual([]);
  });

  test('does not come for scrolling that is over, and idle time costs no wakes', async () => {
    const phone = await createPhone({ settings: LIVE });
    await phone.scroll(12_000);
    await phone.clock.advance(HOUR);
    expect(phone.taskRuns).toBe(0);
    await phone.tracker.runInBackground();
    await phone.keepScrolling({ mm: 100, everyMs: 5 * SECOND, forMs: 3 * MINUTE });
    expect(phone.notifier.posted).toEqual([]);
  });

  test('is not posted by opening the app, and goes when roasts are turned off', async () => {
    const phone = await createPhone({ settings: LIVE });
    await phone.scroll(12_000);
    await phone.tracker.resume();
    expect(phone.notifier.posted).toEqual([]);
    await phone.tracker.runInBackground();
    expect(phone.notifier.showing()).toMatchObject([{ title: '12.0 m scrolled today' }]);
    await phone.tracker.saveSettings({ roastLevel: 'off' });
    expect(phone.notifier.showing()).toEqual([]);
  });

  test('keeps its limits however the scrolling goes', () => {
    const bout = fc.record({
      mm: fc.integer({ min: 10, max: 2000 }),
      everyMs: fc.integer({ min: 10 * SECOND, max: 80 * SECOND }),
      forMs: fc.integer({ min: MINUTE, max: 30 * MINUTE }),
      restMs: fc.integer({ min: 0, max: 20 * MINUTE }),
    });
    const property = fc.asyncProperty(fc.array(bout, { maxLength: 4 }), async (bouts) => {
      const phone = await createPhone({ now: '2027-01-06T23:20Z', settings: LIVE });
      for (const { restMs, ...scrolling } of bouts) {
        await phone.keepScrolling(scrolling);
        const before = phone.notifier.posted.length;
        await phone.clock.advance(restMs + 20 * SECOND);
        await phone.tracker.runInBackground();
        expect(phone.notifier.posted).toHaveLength(before);
      }
      const minutes = minutesIn(phone, 0);
      expect(minutes.filter((each, index) => each - minutes[index - 1] < 15 - 1e-6)).toEqual([]);
      await phone.tracker.close();
    });
    return fc.assert(property, { seed: 5, numRuns: 25 });
  });
});
