import { tracker } from '../services/sharedTracker.js';
import { useDateRange } from './useDateRange.js';

export const useDays = (start, end) =>
  useDateRange(['days'], start, end, async () => ({ rows: await tracker.days(start, end) }));
