import * as fc from 'fast-check';
import catalogue from '../../tracking/roasts/catalogue.json';
import { drawLine } from '../../tracking/roasts/deck.js';
import { landmarkBelow } from '../../tracking/roasts/landmarks.js';
import { roastTier } from '../../tracking/roasts/tiers.js';
import { lineText } from '../../tracking/roasts/wording.js';

test('the catalogue has twelve or more different lines for each tier and level', () => {
  for (const level of ['mild', 'savage']) {
    for (const tier of [0, 1, 2, 3, 4, 5]) {
      const lines = catalogue.filter((line) => line.level === level && line.tier === tier);
      expect(lines.length).toBeGreaterThanOrEqual(12);
    }
  }
  expect(new Set(catalogue.map((line) => line.id)).size).toBe(catalogue.length);
  expect(new Set(catalogue.map((line) => line.text)).size).toBe(catalogue.length);
});

test('no line names a unit, a figure or a time of day, since it can show at any', () => {
  const tied =
    /\d|\b(metres?|meters?|km|miles?|feet|inch(es)?|today|tonight|yesterday|morning|night|bed|asleep)\b/i;
  expect(catalogue.filter((line) => tied.test(line.text))).toEqual([]);
});

test('every line fills in, and fits a notification even with a long label', () => {
  const day = { totalMm: 3_000_000, topApp: '📱'.repeat(200) };
  for (const { id } of catalogue) {
    const text = lineText(id, day, 'imperial');
    expect(text).not.toMatch(/[{}]|undefined/);
    expect([...text].length).toBeLessThanOrEqual(130);
  }
});

test('a label that looks like a blank stays as it is', () => {
  const { id } = catalogue.find((line) => line.text.startsWith('{app}'));
  expect(lineText(id, { totalMm: 50, topApp: '{distance} $&' }, 'metric')).toMatch(
    /^\{distance\} \$& /,
  );
});

test('a landmark is always shorter than the distance', () => {
  expect(landmarkBelow(10)).toContain('rice');
  expect(landmarkBelow(330_000)).toContain('Titanic');
  expect(landmarkBelow(330_001)).toContain('Eiffel');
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

test('whichever tiers are drawn from, each is used up in rounds and none repeats in a row', () => {
  const draw = fc.tuple(fc.nat(1), fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }));
  const property = fc.property(fc.array(draw, { maxLength: 120, size: 'max' }), (draws) => {
    const byTier = [[], []];
    let deck = {};
    for (const [tier, luck] of draws) {
      const next = drawLine(deck, tier, 'mild', () => luck);
      const drawn = byTier[tier];
      expect(next.lastId).not.toBe(deck.lastId);
      expect(drawn.slice(drawn.length - (drawn.length % 12))).not.toContain(next.lastId);
      drawn.push(next.lastId);
      deck = next;
    }
  });
  fc.assert(property, { seed: 6 });
});
