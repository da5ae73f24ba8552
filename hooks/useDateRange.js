import { tracker } from '../services/sharedTracker.js';
import { useFigures } from './useFigures.js';
import { useStatus } from './useStatus.js';

/**
 * A query for one row per date, from `start` to `end`. `read` resolves to `{ rows }`, and anything
 * else that it gives is passed on. `all` has every row, oldest first, for a chart: one that is before
 * tracking began, or still to come, `isBlank`. `listed` has the others, newest first.
 */
export function useDateRange(key, start, end, read) {
  const { today } = useStatus();
  return useFigures([...key, start, end], async () => {
    const [{ rows, ...rest }, { firstTrackedDate }] = await Promise.all([
      read(),
      tracker.lifetime(),
    ]);
    const isTracked = (date) =>
      firstTrackedDate !== null && date >= firstTrackedDate && date <= today;
    const all = rows.map((row) => ({ isBlank: !isTracked(row.date), ...row }));
    return {
      ...rest,
      all,
      listed: all.filter((row) => !row.isBlank).reverse(),
      hasEarlier: isTracked(start) && start !== firstTrackedDate,
    };
  });
}
