import {
  byMonth,
  changeFrom,
  dailyAverageMm,
  usualDayMm,
  weekOnWeek,
} from '../../tracking/trends.js';
import { shiftDate } from '../../utils/dates.js';

/** A negative distance stands for a day that was only partly tracked. */
const days = (...distances) =>
  distances.map((mm, index) => ({
    date: shiftDate('2026-12-29', index),
    totalMm: Math.abs(mm),
    coverage: mm < 0 ? 'partial' : 'full',
  }));
const week = (mm) => Array(7).fill(mm);

test('an outage is not progress, and a real cut is', () => {
  const outage = days(...week(390), 390, -5, -1, -90, 390, 390, 390);
  expect([dailyAverageMm(outage), weekOnWeek(outage)]).toEqual([
    390,
    { lastMm: 390, beforeMm: 390 },
  ]);
  expect(weekOnWeek(days(...week(390), ...week(260)))).toEqual({ lastMm: 260, beforeMm: 390 });
});

test('too few tracked days give nothing', () => {
  expect(dailyAverageMm(days(5, -5))).toBeNull();
  expect(usualDayMm(days(1, 2, 3, 4, -5))).toBeNull();
  expect(weekOnWeek(days(5, 5, 5, ...week(5)))).toBeNull();
});

test('the usual day is the median of the last 28, true zeros included', () => {
  expect(usualDayMm(days(0, 0, 10, 30, 900, 40))).toBe(20);
  expect(usualDayMm(days(...Array(40).fill(900), ...Array(15).fill(7)))).toBe(7);
});

test.each([
  [100, 104, 'about the same as'],
  [390, 260, '33% less than'],
  [100, 150, '50% more than'],
  [100, 320, '3.2 times as far as'],
  [1000, 1, '99% less than'],
  [0, 5, 'more than'],
])('from %i to %i is %s', (from, to, words) => expect(changeFrom(from, to)).toBe(words));

test('a month averages its finished, fully tracked days, and totals them all', () => {
  expect(byMonth(days(10, -7, 30, 40, 5), '2027-01-02')).toMatchObject([
    { date: '2026-12-01', totalMm: 47, averageMm: 20, trackedDays: 2 },
    { date: '2027-01-01', totalMm: 45, averageMm: 40, trackedDays: 1 },
  ]);
});
