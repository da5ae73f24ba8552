import * as fc from 'fast-check';
import { HOUR, MINUTE } from '../support/phone.js';
import { off, scroll, shutdown, start, stop, tell, time, typing } from '../support/stories.js';

describe('an outage begins', () => {
  const exitTs = time('06 11:00');
  test.each([
    [
      'at the first stop',
      180,
      [stop('06 09:00'), off('06 09:00:01'), shutdown('06 10:00'), start('06 12:00', { exitTs })],
    ],
    [
      'at boot, after a shutdown',
      2,
      [shutdown('06 09:00'), stop('06 09:00:01'), start('06 12:00', { bootTs: time('06 11:58') })],
    ],
    ['at the death of the process', 60, [start('06 12:00', { exitTs })]],
    [
      'at the last record, if that death is an older one',
      30,
      [off('06 11:30'), start('06 12:00', { exitTs })],
    ],
    [
      'at a record that measured nothing',
      10,
      [scroll('06 11:50', { deltaY: 0 }), start('06 12:00')],
    ],
    [
      'after a shutdown that never happened',
      60,
      [shutdown('06 09:00'), scroll('06 11:00'), start('06 12:00', { bootTs: 1 })],
    ],
  ])('%s', async (_, minutes, story) => {
    const { byDate } = await tell(start('06 08:00'), ...story);
    expect(byDate('untrackedSeconds')).toEqual({ '2027-01-06': minutes * 60 });
  });
});

test('a day is partly tracked from an hour, and a quiet one is a true zero', async () => {
  const { byDate } = await tell(
    start('01 08:00'),
    stop('03 23:00:01'),
    start('05 01:00'),
    scroll('07 12:00'),
  );
  expect(Object.values(byDate('coverage'))).toEqual([
    'full',
    'full',
    'full',
    'none',
    'partial',
    'full',
    'full',
  ]);
});

test('untracked time is elapsed time, however it falls over dates and zones', () => {
  const offset = fc.constantFrom(0, 60, -480, 330);
  const property = fc.asyncProperty(
    fc.nat(48 * 60),
    fc.nat(200 * 60),
    offset,
    offset,
    async (at, length, from, to) => {
      const ts = time('06 00:00') + at * MINUTE;
      const { days } = await tell(
        { ...stop('06 00:00'), ts, offset: from },
        { ...start('06 00:00'), ts: ts + length * MINUTE, offset: to },
      );
      expect(days.reduce((sum, day) => sum + day.untrackedSeconds, 0)).toBe(length * 60);
    },
  );
  return fc.assert(property, { seed: 12, numRuns: 40 });
});

describe('a wrong clock', () => {
  const YEARS = ['1970-01-01', '2025-06-01', '2027-01-08', '2037-01-06'];

  test.each(YEARS)('at %s for one swipe leaves only its distance', async (date) => {
    const { byDate, allTimeMm, apps } = await tell(
      scroll('06 12:00'),
      scroll(`${date}T00:30`),
      typing(`${date}T00:30:01`),
      typing(`${date}T00:30:03`),
      scroll('06 12:02'),
    );
    expect(allTimeMm).toBe(300);
    expect(byDate('totalMm')).toEqual({ '2027-01-06': 300 });
    expect(byDate('typingSeconds')).toEqual({ '2027-01-06': 2 });
    expect(apps).toMatchObject([{ date: '2027-01-06', distanceMm: 300, lateNightMm: 0 }]);
  });

  test.each(YEARS)('at %s after an outage keeps the true length of that outage', async (date) => {
    const { byDate } = await tell(
      stop('06 08:00'),
      start(`${date}T12:00`),
      scroll(`${date}T12:01`),
      scroll('06 10:01'),
    );
    expect(byDate('untrackedSeconds')).toEqual({ '2027-01-06': (2 * HOUR) / 1000 });
  });

  test('before any believable date gives its distance to the first', async () => {
    const { byDate } = await tell(scroll('1970-01-01T00:01'), scroll('06 12:00'));
    expect(byDate('totalMm')).toEqual({ '2027-01-06': 200 });
  });

  test.each([
    ['2037-01-06', scroll],
    ['2037-01-06', start],
    ['2025-01-06', start],
  ])('that stays at %s makes no rows in between', async (date, first) => {
    const { days, allTimeMm } = await tell(
      scroll('06 12:00'),
      first(`${date}T12:00`, { deltaY: 0 }),
      scroll(`${date}T13:00`),
    );
    expect(allTimeMm).toBe(200);
    expect(days.length).toBeLessThanOrEqual(3);
  });

  test('set back by days does not move the days that really passed', async () => {
    const { byDate } = await tell(
      scroll('01 12:00'),
      scroll('08 12:00'),
      scroll('09 06:00'),
      scroll('02 12:00'),
    );
    expect(byDate('totalMm')).toMatchObject({ '2027-01-08': 100, '2027-01-09': 100 });
  });
});
