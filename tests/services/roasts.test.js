import { lineOf, repetition, roastsSeen, USERS } from '../../scripts/simulator/roastedMonth.js';
import { createPhone, DAY, HOUR, MINUTE } from '../support/phone.js';
import { createTestPlatform } from '../support/platform.js';

async function lineAfter(phone, mm) {
  await phone.scroll(mm);
  await phone.tracker.tick();
  const { roast } = await phone.tracker.today();
  return roast && lineOf(roast.text);
}

const suits =
  (tier) =>
  ({ tiers: [lowest, highest] }) =>
    lowest <= tier && tier <= highest;

describe("Today's roast", () => {
  test('is absent before any scrolling, mild by default, and hidden when off', async () => {
    const phone = await createPhone();
    expect(await lineAfter(phone, 0)).toBeNull();
    expect(await lineAfter(phone, 100)).toMatchObject({ level: 'mild' });
    await phone.tracker.saveSettings({ roastLevel: 'off' });
    expect(await lineAfter(phone, 0)).toBeNull();
  });

  test('holds through refreshes and restarts, and moves on with scrolling, tier, level and time', async () => {
    const phone = await createPhone();
    const first = await lineAfter(phone, 1000);
    await phone.clock.advance(30 * MINUTE);
    await phone.restartApp();
    expect(await lineAfter(phone, 1000)).toBe(first);

    const lines = [first, await lineAfter(phone, 5000), await lineAfter(phone, 3000)];
    await phone.tracker.saveSettings({ roastLevel: 'savage' });
    lines.push(await lineAfter(phone, 0));
    await phone.clock.advance(HOUR);
    lines.push(await lineAfter(phone, 0));
    expect(new Set(lines).size).toBe(5);
    expect(lines.map(({ level }) => level)).toEqual(['mild', 'mild', 'mild', 'savage', 'savage']);
    expect(lines.slice(2).every(suits(1))).toBe(true);
  });

  test('is one tier higher late at night, without changing the stored tier', async () => {
    const phone = await createPhone({ now: '2027-01-06T01:00Z' });
    const lines = [await lineAfter(phone, 150_000)];
    while (lines.length < 9) lines.push(await lineAfter(phone, 31_000));
    expect(lines.every(suits(4))).toBe(true);
    expect((await phone.day('2027-01-06')).roastTier).toBe(3);
  });

  test('goes as soon as it is no longer true', async () => {
    const phone = await createPhone({ now: '2027-01-06T04:58Z' });
    while ((await lineAfter(phone, 9000)).situation !== 'late');
    await phone.clock.advance(2 * MINUTE);
    expect((await lineAfter(phone, 0)).situation).not.toBe('late');
  });
});

describe('a day well under the usual', () => {
  async function summaryOfLastDay(live) {
    const phone = await createPhone({ settings: { midnightSummary: true } });
    await phone.liveDays(Array(5).fill(430));
    await phone.scroll(102_000);
    await live(phone);
    await phone.clock.advance(DAY);
    return lineOf(phone.posted('midnight').at(-1).body);
  }

  test('gets credit', async () => {
    expect((await summaryOfLastDay(() => {})).situation).toBe('under');
  });

  test('gets none if it was not fully tracked', async () => {
    expect((await summaryOfLastDay((phone) => phone.recorder.setService('off'))).situation).toBe(
      'any',
    );
  });
});

test.each([
  [USERS[0], 'savage'],
  [USERS[2], 'mild'],
])(
  '%j on %s sees no line twice in 14 days, and mostly situational ones',
  async (user, roastLevel) => {
    const platform = createTestPlatform({ now: '2027-01-06' });
    const seen = await roastsSeen(platform, { ...user, roastLevel, days: 15, seed: 1 });
    const { shortestGap, situational } = repetition(seen);
    expect(seen.length).toBeGreaterThan(15 * 4);
    expect(shortestGap).toBeGreaterThanOrEqual(14);
    expect(situational).toBeGreaterThanOrEqual(0.5);
  },
);
