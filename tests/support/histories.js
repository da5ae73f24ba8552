import * as fc from 'fast-check';
import { DAY, HOUR, MINUTE, SECOND } from './phone.js';

const APPS = ['com.example.a', 'com.example.b', "com.example.o'brien"];
const OFFSETS = [0, 60, 120, -480, 330, 840, -720];

const weighted = (...pairs) =>
  fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const between = (min, max) => fc.integer({ min, max });
const app = weighted([6, fc.constant(APPS[0])], [1, fc.constantFrom(...APPS)]);

const wait = weighted(
  [14, between(0, 4 * SECOND).map((ms) => ({ ms }))],
  [2, fc.constantFrom(3000, 3001, 10_000, 10_001, HOUR, 3 * HOUR).map((ms) => ({ ms }))],
  [2, between(0, 7 * HOUR).map((ms) => ({ ms }))],
  [1, between(-2 * HOUR, -1).map((ms) => ({ ms }))],
  [2, fc.record({ hour: fc.constantFrom(0, 0, 4, 5, 13), early: between(0, 6 * SECOND) })],
);

const happening = weighted(
  [12, fc.record({ type: fc.constant('scroll'), packageName: app, deltaY: between(-3000, 3000) })],
  [4, fc.record({ type: fc.constant('text'), packageName: app })],
  [4, fc.record({ type: fc.constant('screen'), on: fc.boolean() })],
  [3, fc.record({ type: fc.constant('unlock') })],
  [1, fc.record({ type: fc.constant('start'), screenOn: fc.boolean() })],
  [1, fc.record({ type: fc.constant('travel'), offset: fc.constantFrom(...OFFSETS) })],
  [1, fc.record({ type: fc.constant('sleep'), hours: between(2, 9) })],
);

function lay(steps) {
  let ts = Date.parse('2027-01-05T23:59:50Z');
  let offset = 0;
  return steps.flatMap(([{ ms, hour, early }, step]) => {
    const untilHour = (hour * HOUR - (ts + offset * MINUTE)) % DAY;
    ts += ms ?? Math.max(0, untilHour + DAY - early);
    if (step.type === 'travel') {
      offset = step.offset;
      return [];
    }
    if (step.type !== 'sleep') return [{ ...step, ts, offset }];
    const off = { type: 'screen', on: false, ts, offset };
    ts += step.hours * HOUR;
    return [off, { ...off, on: true, ts }];
  });
}

/** Records, each with its UTC `offset`, that cross midnights, change zone and set the clock back. */
export const histories = (maxLength) =>
  fc.array(fc.tuple(wait, happening), { minLength: 5, maxLength, size: 'max' }).map(lay);

const contextLine = (ts, utcOffsetMinutes) => ({
  type: 'context',
  ts,
  utcOffsetMinutes,
  xdpi: 254,
  ydpi: 254,
  densityDpi: 280,
  width: 1000,
  height: 2000,
});

/** A history as journal text, on a screen where a pixel is a tenth of a millimetre. */
export const journalText = (history) =>
  history
    .flatMap(({ offset, ...record }, index) => [
      ...(offset === history[index - 1]?.offset ? [] : [contextLine(record.ts, offset)]),
      record.type === 'scroll' ? { ...record, deltaX: 0 } : record,
    ])
    .map((record) => `${JSON.stringify(record)}\n`)
    .join('');
