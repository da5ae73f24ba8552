// A day of visits to apps, made of the simulator's gestures.
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { PHONES } from './phones.js';
import { createRandom } from './random.js';
import { simulate } from './simulate.js';
import { VIEWS } from './views.js';

export const DAY_DISPLAY = { ...PHONES[0], pxPerDp: 3 };

/** Most visits are a few minutes, and one in eight is a long sitting. */
function visitLengths(totalMs, random) {
  const lengths = [];
  for (let left = totalMs; left > 0; left -= lengths.at(-1)) {
    const minutes = random.chance(1 / 8) ? random.between(15, 45) : random.between(1, 8);
    lengths.push(Math.min(left, minutes * millisecondsInMinute));
  }
  return lengths;
}

function* endlessGestures(view, random) {
  for (;;) {
    const { gestures } = simulate({ view, seed: random.whole(0, 1e6), phone: PHONES[0] });
    yield* gestures.filter(({ records }) => records.length > 0);
  }
}

function* visit(start, ms, mmPerMs, view, random) {
  const packageName = `com.example.${view.replaceAll('-', '')}`;
  const gestures = endlessGestures(view, random);
  yield { type: 'screen', ts: start, on: true };
  yield { type: 'unlock', ts: start };
  let ts = start + 1000;
  while (ts < start + ms) {
    const { records, distanceMm } = gestures.next().value;
    const shift = ts - records[0].ts;
    for (const record of records) yield { ...record, packageName, ts: record.ts + shift };
    const gestureMs = records.at(-1).ts - records[0].ts;
    ts += Math.round(Math.max(gestureMs + 300, (distanceMm / mmPerMs) * random.between(0.5, 1.5)));
  }
  for (let keys = random.chance(0.4) ? random.whole(20, 150) : 0; keys > 0; keys--) {
    yield { type: 'text', ts: (ts += 300), packageName };
  }
  yield { type: 'screen', ts: ts + 1000, on: false };
}

/**
 * The records of about `hours` of use and `metres` of scrolling, from about 07:00 (UTC) on the day
 * that begins at `midnight` until a bedtime that is sometimes past the next.
 */
export function simulateDay({ midnight, hours, metres, seed, views = Object.keys(VIEWS) }) {
  const random = createRandom(seed);
  const useMs = hours * millisecondsInHour;
  const lengths = visitLengths(useMs, random);
  const gaps = lengths.slice(1).map(() => random.between(0.3, 1.7));
  const idleMs = random.between(15.5, 18) * millisecondsInHour - useMs;
  const msPerGap = idleMs / gaps.reduce((sum, gap) => sum + gap, 0);
  let ts = midnight + random.between(6.5, 7.5) * millisecondsInHour;
  return lengths.flatMap((ms, index) => {
    const view = views[random.whole(0, views.length - 1)];
    const records = [...visit(Math.round(ts), ms, (metres * 1000) / useMs, view, random)];
    ts = Math.max(ts + ms + (gaps[index] ?? 0) * msPerGap, records.at(-1).ts + 1000);
    return records;
  });
}
