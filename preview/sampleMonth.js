import { addMinutes, addSeconds, startOfDay, subDays } from 'date-fns';
import { clock, recorder } from '../services/platform/current';
import { tracker } from '../services/sharedTracker.js';
import { SAMPLE_PREFIX, SAMPLES } from './apps.js';

const DAYS = 30;
/** The habit shrinks to this share over the last stretch of the month. */
const CUT = { share: 0.6, days: 12 };
/** The service is off from one afternoon to the morning after next. */
const OUTAGE = { daysAgo: 18, from: 15 * 60, minutes: 43 * 60 };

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

function* habitRecords(habit, start, scale, random) {
  const seconds = scale * habit.minutes * 60 * (0.4 + random() * 1.2);
  yield { ts: +start, type: 'screen', on: true };
  yield { ts: +start, type: 'unlock' };
  for (let second = 0; second < seconds; second += habit.type ? 2.5 : 6 + 4 * random()) {
    const ts = +addSeconds(start, second);
    const { packageName } = habit.type ?? habit.scroll;
    if (habit.type) yield { ts, type: 'text', packageName };
    else if (habit.estimated) yield { ts, type: 'scroll', packageName };
    else yield { ts, type: 'scroll', packageName, deltaX: 0, deltaY: Math.round(random() * 5000) };
  }
  yield { ts: +addSeconds(start, seconds), type: 'screen', on: false };
}

function* dayRecords(midnight, scale, random) {
  const wake = 400 + Math.round(random() * 80);
  for (const habit of HABITS) {
    const start = addMinutes(midnight, habit.at ?? wake + habit.wake);
    if (random() < habit.chance) yield* habitRecords(habit, start, scale, random);
  }
}

function* monthRecords(now) {
  const random = seededRandom(2026);
  const midnight = (daysAgo) => startOfDay(subDays(now, daysAgo));
  const stopTs = +addMinutes(midnight(OUTAGE.daysAgo), OUTAGE.from);
  const startTs = +addMinutes(stopTs, OUTAGE.minutes);
  const outage = [
    { ts: stopTs, type: 'stop', reason: 'off' },
    { ts: startTs, type: 'start', screenOn: false },
  ];
  for (let daysAgo = DAYS - 1; daysAgo >= 0; daysAgo -= 1) {
    const scale = CUT.share + (1 - CUT.share) * Math.min(daysAgo / CUT.days, 1);
    for (const record of dayRecords(midnight(daysAgo), scale, random)) {
      if (record.ts >= startTs) yield* outage.splice(0);
      if (record.ts < now && (record.ts < stopTs || record.ts >= startTs)) yield record;
    }
  }
  yield { ts: now, type: 'screen', on: true };
}

/** Feeds an invented month through the recorder, so it is measured like any other scrolling. */
export async function loadSampleMonth() {
  let count = 0;
  for (const record of monthRecords(clock.now())) {
    recorder.record(record);
    // The browser's storage has no room for the whole month at once.
    if (++count % 2000 === 0) await tracker.tick();
  }
}

export async function holdsSample() {
  const { today, problem } = await tracker.tick();
  const { firstTrackedDate } = await tracker.lifetime();
  if (problem || !firstTrackedDate) return false;
  const apps = await tracker.apps(firstTrackedDate, today);
  return apps.some((app) => app.packageName.startsWith(SAMPLE_PREFIX));
}
