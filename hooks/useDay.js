import { tracker } from '../services/sharedTracker.js';
import { shiftDate } from '../utils/dates.js';
import { useFigures } from './useFigures.js';
import { useStatus } from './useStatus.js';

/** A day with the nights on either side of it, as far as they have begun. */
export function useDay(date) {
  const { night } = useStatus();
  const last = date < night ? date : night;
  const first = shiftDate(date, -1) < last ? shiftDate(date, -1) : last;
  return useFigures(['day', date, last], async () => {
    const [[day], nights, apps] = await Promise.all([
      tracker.days(date, date),
      tracker.nights(first, last),
      tracker.apps(date, date),
    ]);
    return { day, nights, apps };
  });
}
