import { tracker } from '../services/sharedTracker.js';
import { shiftDate } from '../utils/dates.js';
import { useFigures } from './useFigures.js';

export function useNights(end, count) {
  const start = shiftDate(end, 1 - count);
  return useFigures(['nights', start, end], async () => {
    const [nights, apps] = await Promise.all([
      tracker.days(start, end),
      tracker.nightApps(start, end),
    ]);
    return { nights, apps };
  });
}
