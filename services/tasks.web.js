import { tracker } from './app.js';
import { clock, recorder } from './platform';

recorder.onWake(tracker.wake);
// The local clock's timers run only when it is advanced, so real time needs a nudge.
setInterval(() => clock.advance(0), 1000);
