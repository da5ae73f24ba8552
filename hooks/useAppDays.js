import { tracker } from '../services/sharedTracker.js';
import { useDateRange } from './useDateRange.js';

export const useAppDays = (packageName, start, end) =>
  useDateRange(['app-days', packageName], start, end, async () => ({
    rows: await tracker.appDays(packageName, start, end),
  }));
