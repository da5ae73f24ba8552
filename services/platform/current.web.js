import { createLocalClock } from './local/clock.js';
import { createLocalNotifier } from './local/notifier.js';
import { createLocalRecorder } from './local/recorder.js';

export { deleteDatabase, keyValues, openDatabase } from './expoStorage.js';

export const clock = createLocalClock();
export const recorder = createLocalRecorder(clock, localStorage);
export const notifier = createLocalNotifier(clock);
