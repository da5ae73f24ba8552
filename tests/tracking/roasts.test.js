import * as fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../storage/settings.js';
import { landmarkBelow } from '../../tracking/landmarks.js';
import catalogue from '../../tracking/roasts/catalogue.json';
import { drawLine } from '../../tracking/roasts/deck.js';
import { roastFacts } from '../../tracking/roasts/facts.js';
import { lineText, sampleLine, trueLines } from '../../tracking/roasts/lines.js';
import { roastTier, shownTier } from '../../tracking/roasts/tiers.js';
import { shiftDate } from '../../utils/dates.js';
import { formatDistance } from '../../utils/distance.js';
import { DAY, HOUR, MINUTE } from '../support/phone.js';

const TODAY = '2027-01-06';
const MIDNIGHT = Date.parse(TODAY);
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const distance = fc.oneof(between(0, 3000), between(0, 200_000), between(0, 2_000_000));

const moments = fc
  .record({
    isFinished: fc.boolean(),
    sinceMidnight: between(0, DAY - 1),
    totalMm: distance,
    coverage: fc.constantFrom('full', 'full', 'partial', 'none'),
    firstHourMm: distance,
    awakeMs: fc.option(between(0, 2 * HOUR)),
    scrollSeconds: between(0, 9000),
    typingSeconds: fc.oneof(fc.constant(0), between(0, 3000)),
    nights: fc.array(fc.constantFrom(0, 500, 40_000, 9000), { minLength: 6, maxLength: 6 }),
    usualMm: fc.option(distance),
    recordMm: distance,
    sitting: fc.option(
      fc.record({
        ms: between(0, 2 * HOUR),
        agoMs: between(0, 8 * MINUTE),
        isOneApp: fc.boolean(),
      }),
    ),
    hasApps: fc.boolean(),
  })
  .map(
    ({
      sinceMidnight,
      awakeMs,
      nights,
      sitting,
      hasApps,
      isFinished,
      usualMm,
      recordMm,
      ...amounts
    }) => {
      const now = MIDNIGHT + sinceMidnight;
      const day = {
        date: TODAY,
        lateNightMm: 0,
        wakeTs: awakeMs === null ? null : now - awakeMs,
        ...amounts,
      };
      const past = nights.map((lateNightMm, index) => ({
        date: shiftDate(TODAY, index - 6),
        lateNightMm,
      }));
      const end = now - sitting?.agoMs;
      return {
        ...{ isFinished, usualMm, recordMm, now, wall: now, uses24Hours: true, day },
        recent: [...past, day],
        apps: hasApps ? [{ appLabel: 'TopApp' }] : [],
        sitting: sitting && {
          ...sitting,
          start: end - sitting.ms,
          end,
          distanceUm: 7e6,
          appLabel: 'SatApp',
        },
      };
    },
  );

/** What must be so for each situation, and what each blank must then read. */
function claimsOf({ day, now, recent, usualMm, recordMm, sitting, isFinished }) {
  const mm = (value) => formatDistance(value, 'metric');
  const clock = new Date(now).toISOString().slice(11, 16);
  let run = 0;
  while (recent.at(-2 - run)?.lateNightMm >= 1000) run += 1;
  const ofDay = { distance: mm(day.totalMm), usual: mm(usualMm) };
  const atMost = (limit) => (text) => parseFloat(text) <= limit && parseFloat(text) > 0.9 * limit;
  const lasts = (seconds) => (text) => {
    const parts = [...text.matchAll(/(\d+) (h|min|s)/g)];
    const said = parts.reduce((sum, [, n, unit]) => sum + n * { h: 3600, min: 60, s: 1 }[unit], 0);
    return Math.abs(said - seconds) <= 30;
  };
  return {
    any: [
      day.totalMm >= 10,
      { ...ofDay, app: 'TopApp', landmark: landmarkBelow(day.totalMm)?.phrase },
    ],
    late: [
      !isFinished && clock < '05:00' && run > 0,
      { time: clock, tonight: mm(recent.at(-2).lateNightMm), nights: run > 1 && `${run} nights` },
    ],
    morning: [
      !isFinished &&
        day.wakeTs !== null &&
        now - day.wakeTs < HOUR &&
        clock < '12:00' &&
        day.firstHourMm > 0,
      {
        awake: `${Math.floor((now - day.wakeTs) / MINUTE)} minutes`,
        firstHour: mm(day.firstHourMm),
      },
    ],
    sitting: [
      !isFinished && sitting?.ms >= 15 * MINUTE && sitting.agoMs <= 5 * MINUTE,
      {
        minutes: `${Math.floor(sitting?.ms / MINUTE)} minutes`,
        distance: '7.0 m',
        app: sitting?.isOneApp && 'SatApp',
      },
    ],
    over: [
      usualMm > 0 && day.totalMm >= 1.5 * usualMm,
      { ...ofDay, times: atMost(day.totalMm / usualMm) },
    ],
    record: [usualMm !== null && day.totalMm > recordMm, { ...ofDay, record: mm(recordMm) }],
    typing: [
      day.scrollSeconds >= Math.max(300, 4 * day.typingSeconds),
      {
        scrolling: lasts(day.scrollSeconds),
        typing: lasts(day.typingSeconds),
        times: atMost(day.scrollSeconds / day.typingSeconds),
      },
    ],
    under: [
      isFinished && day.coverage === 'full' && day.totalMm <= 0.6 * usualMm,
      { ...ofDay, saved: mm(usualMm - day.totalMm) },
    ],
  };
}

test('a line can show only when all that it says is true, and every line can', () => {
  const shown = new Set();
  const property = fc.property(moments, fc.constantFrom('mild', 'savage'), (moment, roastLevel) => {
    const facts = roastFacts(moment, { ...DEFAULT_SETTINGS, roastLevel });
    if (facts === null) return moment.day.totalMm < 10;
    const claims = claimsOf(moment);
    const lines = trueLines(facts);
    for (const { id, situation, text } of lines) {
      const [holds, blanks] = claims[situation];
      const isRight = ([, name]) => {
        const said = facts.situations[situation][name];
        return typeof blanks[name] === 'function' ? blanks[name](said) : said === blanks[name];
      };
      if (!holds || ![...text.matchAll(/\{(\w+)\}/g)].every(isRight)) throw new Error(text);
      if (claims.under[0] && moment.usualMm >= 1000 && situation !== 'under') return false;
      shown.add(id);
    }
    return lines.length >= 8;
  });
  fc.assert(property, { seed: 13, numRuns: 3000 });
  expect(catalogue.filter(({ id }) => !shown.has(id))).toEqual([]);
});

test('the catalogue has 400 or more different lines, most of them for tiers 2 to 4', () => {
  const common = catalogue.filter(({ tiers }) => tiers[0] <= 4 && tiers[1] >= 2);
  expect(catalogue.length).toBeGreaterThanOrEqual(400);
  expect(common.length).toBeGreaterThan(catalogue.length / 2);
  expect(new Set(catalogue.map((line) => line.id)).size).toBe(catalogue.length);
  expect(new Set(catalogue.map((line) => line.text)).size).toBe(catalogue.length);
  expect(sampleLine()).not.toContain('{');
});

test('figures and units come only from blanks, and times of day only from their situations', () => {
  const figure = /\d|\b(metres?|meters?|km|miles?|feet|inch(es)?|today|yesterday)\b/i;
  const timeOfDay = /\b(tonight|this (morning|evening)|good (morning|night))\b/i;
  const isTimed = ({ situation }) => ['late', 'morning'].includes(situation);
  expect(catalogue.filter((line) => figure.test(line.text))).toEqual([]);
  expect(catalogue.filter((line) => timeOfDay.test(line.text) && !isTimed(line))).toEqual([]);
});

describe('with an awkward label', () => {
  const factsWith = (appLabel) =>
    roastFacts(
      {
        isFinished: true,
        day: { totalMm: 3e6, scrollSeconds: 0, typingSeconds: 0 },
        apps: [{ appLabel }],
        usualMm: null,
      },
      { ...DEFAULT_SETTINGS, units: 'imperial' },
    );
  const texts = (facts) => trueLines(facts).map(({ id }) => lineText(id, facts));

  test('every line fits a notification', () => {
    expect(texts(factsWith('📱'.repeat(200))).filter((text) => [...text].length > 130)).toEqual([]);
  });

  test('one that looks like a blank stays as it is', () => {
    expect(texts(factsWith('{distance} $&')).join()).toContain('{distance} $& ');
  });
});

test('a landmark is always shorter than the distance', () => {
  expect(landmarkBelow(10).phrase).toContain('rice');
  expect(landmarkBelow(330_000).phrase).toContain('Titanic');
  expect(landmarkBelow(330_001).phrase).toContain('Eiffel');
  expect(landmarkBelow(160_000).count).toBe('1.1 Great Pyramids');
});

test.each([
  [9999.4, 0],
  [9999.5, 1],
  [49_999, 1],
  [50_000, 2],
  [150_000, 3],
  [400_000, 4],
  [1_000_000, 5],
])('%d mm is tier %i', (mm, tier) => expect(roastTier(mm)).toBe(tier));

test('the tier of a line follows the odometer', () => {
  expect([49_940, 49_960, 999_960].map((mm) => shownTier(mm))).toEqual([1, 2, 5]);
});

test('every true line is used before one returns, and none comes twice in a row', () => {
  const facts = { level: 'mild', tier: 0, situations: { any: {}, late: {} } };
  const count = trueLines(facts).length;
  const luck = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  const property = fc.property(fc.infiniteStream(luck), (stream) => {
    let deck = {
      used: [
        [12, 0],
        [99_999, 0],
      ],
      onToday: null,
    };
    const ids = Array.from({ length: 3 * count }, () => {
      const drawn = drawLine(deck, facts, MIDNIGHT, () => stream.next().value);
      deck = drawn.deck;
      return drawn.id;
    });
    for (let at = 0; at + count <= ids.length; at++) {
      expect(new Set(ids.slice(at, at + count)).size).toBe(count);
    }
  });
  fc.assert(property, { seed: 6, numRuns: 10 });
});
