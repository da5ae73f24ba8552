import * as platform from './platform/current';
import { createTracker } from './tracker.js';

/** The one tracker, shared by the screens and the background tasks. */
export const tracker = createTracker(platform);
