import { addMinutes, addSeconds, startOfDay, subDays } from 'date-fns';
import { tracker } from '../services/sharedTracker.js';
import { clock, recorder } from '../services/platform/current';
import { SAMPLE_PREFIX, SAMPLES } from './apps.js';

const DAYS = 30;

/** A usual day, in minutes since midnight. `chance` is how often each habit happens. */
const HABITS = [
  { at: 10, minutes: 14, chance: 0.6, scroll: SAMPLES.clips },
  { at: 35, minutes: 7, chance: 0.4, scroll: SAMPLES.forum },
  { wake: 2, minutes: 6, chance: 1, scroll: SAMPLES.photos },
  { wake: 25, minutes: 4, chance: 1, scroll: SAMPLES.news, estimated: true },
  { at: 750, minutes: 3, chance: 1, type: SAMPLES.chat },
  { at: 780, minutes: 8, chance: 0.8, scroll: SAMPLES.forum },
  { at: 1100, minutes: 3, chance: 0.7, type: SAMPLES.chat },
  { at: 1115, minutes: 2, chance: 0.9, scroll: SAMPLES.chat },
  { at: 1220, minutes: 8, chance: 0.8, scroll: SAMPLES.photos },
  { at: 1290, minutes: 12, chance: 0.9, scroll: SAMPLES.clips },
];

/** A Lehmer generator, so that the month is the same on every load. */
function seededRandom(seed) {
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647;
}

function* habitRecords(habit, start, random) {
  const seconds = habit.minutes * 60 * (0.4 + random() * 1.2);
  yield { ts: +start, type: 'screen', on: true };
  yield { ts: +start, type: 'unlock' };
  for (let second = 0; second < seconds; second += habit.type ? 2.5 : 8) {
    const ts = +addSeconds(start, second);
    const { packageName } = habit.type ?? habit.scroll;
    if (habit.type) yield { ts, type: 'text', packageName };
    else if (habit.estimated) yield { ts, type: 'scroll', packageName };
    else yield { ts, type: 'scroll', packageName, deltaX: 0, deltaY: Math.round(random() * 5000) };
  }
  yield { ts: +addSeconds(start, seconds), type: 'screen', on: false };
}

function* dayRecords(midnight, random) {
  const wake = 400 + Math.round(random() * 80);
  for (const habit of HABITS) {
    const start = addMinutes(midnight, habit.at ?? wake + habit.wake);
    if (random() < habit.chance) yield* habitRecords(habit, start, random);
  }
}

/** Feeds an invented month through the recorder, so it is measured like any other scrolling. */
export async function loadSampleMonth() {
  const now = clock.now();
  const random = seededRandom(2026);
  for (let back = DAYS - 1; back >= 0; back -= 1) {
    for (const record of dayRecords(startOfDay(subDays(now, back)), random)) {
      if (record.ts < now) recorder.record(record);
    }
    await tracker.tick();
  }
}

export async function holdsSample() {
  const { today, problem } = await tracker.tick();
  const { firstTrackedDate } = await tracker.lifetime();
  if (problem || !firstTrackedDate) return false;
  const apps = await tracker.apps(firstTrackedDate, today);
  return apps.some((app) => app.packageName.startsWith(SAMPLE_PREFIX));
}
