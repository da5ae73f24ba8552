import { clock, recorder } from './platform/current';
import { tracker } from './sharedTracker.js';

recorder.onTask(tracker.runInBackground);
// The local clock's timers run only when it is advanced, so real time needs a nudge.
setInterval(() => clock.advance(0), 1000);
