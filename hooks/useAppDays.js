import { tracker } from '../services/sharedTracker.js';
import { shiftDate } from '../utils/dates.js';
import { useFigures } from './useFigures.js';

export function useAppDays(packageName, end, count) {
  const start = shiftDate(end, 1 - count);
  return useFigures(['app-days', packageName, start, end], () =>
    tracker.appDays(packageName, start, end),
  );
}
