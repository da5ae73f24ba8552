import { createLocalClock } from './localClock.js';
import { createLocalNotifier } from './localNotifier.js';
import { createLocalRecorder } from './localRecorder.js';

export { deleteDatabase, keyValues, openDatabase } from './expoStorage.js';

export const clock = createLocalClock();
export const recorder = createLocalRecorder(clock, localStorage);
export const notifier = createLocalNotifier(clock);
