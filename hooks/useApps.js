import { tracker } from '../services/sharedTracker.js';
import { useDateRange } from './useDateRange.js';

/** The ranking of `apps`, and the days that it covers. */
export const useApps = (start, end) =>
  useDateRange(['apps'], start, end, async () => ({
    rows: await tracker.days(start, end),
    apps: await tracker.apps(start, end),
  }));
