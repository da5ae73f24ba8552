import { tracker } from '../services/sharedTracker.js';
import { shiftDate } from '../utils/dates.js';
import { useFigures } from './useFigures.js';
import { useStatus } from './useStatus.js';

/** Today goes with the latest night begun; a past day with the night that ended on its morning. */
export function useDay(date) {
  const status = useStatus();
  const nightDate = date === status.today ? status.night : shiftDate(date, -1);
  return useFigures(['day', date, nightDate], async () => {
    const [[day], [night], apps] = await Promise.all([
      tracker.days(date, date),
      tracker.days(nightDate, nightDate),
      tracker.apps(date, date),
    ]);
    return { day, night, apps };
  });
}
