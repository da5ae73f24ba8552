import { getCalendars } from 'expo-localization';
import { createLocalClock } from './local/clock.js';
import { createLocalNotifier } from './local/notifier.js';
import { createLocalRecorder } from './local/recorder.js';

export { deleteDatabase, keyValues, openDatabase } from './expoStorage.js';

export const clock = createLocalClock({
  uses24Hours: () => Boolean(getCalendars()[0].uses24hourClock),
});
export const recorder = createLocalRecorder(clock, localStorage);
export const notifier = createLocalNotifier(clock);
export const log = console.info;
