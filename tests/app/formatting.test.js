import * as fc from 'fast-check';
import { distanceAxis, durationAxis } from '../../utils/axis.js';
import { formatDuration } from '../../utils/duration.js';
import { dayLabel, shareLabel } from '../../utils/labels.js';
import { formatTimeOfDay } from '../../utils/timeOfDay.js';

test.each([
  [0, '0 s'],
  [59.6, '1 min'],
  [260, '4 min 20 s'],
  [629, '10 min'],
  [3590, '1 h'],
  [7500, '2 h 5 min'],
])('%d seconds read %s', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

test.each([
  ['00:05', false, '12:05\u00A0AM'],
  ['12:00', false, '12:00\u00A0PM'],
  ['23:59', true, '23:59'],
])('%s with 24 hours %s reads %s', (time, uses24Hours, text) => {
  expect(formatTimeOfDay(time, uses24Hours)).toBe(text);
});

test('a day is named relative to today, with its year only when that differs', () => {
  const names = ['2027-01-03', '2027-01-02', '2027-01-01', '2026-12-31'].map((date) =>
    dayLabel(date, '2027-01-03'),
  );
  expect(names).toEqual(['Today', 'Yesterday', 'Fri 1 Jan', 'Thu 31 Dec 2026']);
});

test('a small share is never shown as none', () => {
  expect([0, 0.001, 0.256, 1].map(shareLabel)).toEqual(['0%', '<1%', '26%', '100%']);
});

test('axes use round steps in the unit of the largest value', () => {
  expect(distanceAxis(1_234_000, 'metric').labels).toEqual(['0', '0.5 km', '1 km', '1.5 km']);
  expect(distanceAxis(40_000, 'imperial').labels).toEqual(['0', '50 ft', '100 ft', '150 ft']);
  expect(durationAxis(3300).labels).toEqual(['0', '20 min', '40 min', '60 min']);
});

test('an axis holds its largest value in two to four sections', () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.constantFrom('metric', 'imperial'), (mm, units) => {
      const { top, labels } = distanceAxis(mm, units);
      expect(top).toBeGreaterThanOrEqual(mm - 1e-6);
      expect([3, 4, 5]).toContain(labels.length);
    }),
  );
});
