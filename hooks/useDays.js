import { tracker } from '../services/sharedTracker.js';
import { shiftDate } from '../utils/dates.js';
import { useFigures } from './useFigures.js';

/**
 * The `count` days up to `end`. `days` has every one, oldest first, for a chart. `tracked` has
 * those since tracking began, newest first, for lists and averages.
 */
export function useDays(end, count) {
  const start = shiftDate(end, 1 - count);
  return useFigures(['days', start, end], async () => {
    const [days, { firstTrackedDate }] = await Promise.all([
      tracker.days(start, end),
      tracker.lifetime(),
    ]);
    const hasBegun = firstTrackedDate !== null;
    return {
      days,
      tracked: days.filter((day) => hasBegun && day.date >= firstTrackedDate).reverse(),
      hasEarlier: hasBegun && firstTrackedDate < start,
    };
  });
}
