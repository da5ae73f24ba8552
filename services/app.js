import * as platform from './platform';
import { createTracker } from './tracker.js';

/** The one tracker, shared by the screens and the background tasks. */
export const tracker = createTracker(platform);
