import { distanceQuantity, formatDistance } from '../utils/distance.js';
import { formatTimeOfDay } from '../utils/timeOfDay.js';
import { useSettings } from './useSettings.js';
import { useStatus } from './useStatus.js';

/** Formatters for the user's units and the phone's 12- or 24-hour setting. */
export function useFormats() {
  const { units } = useSettings();
  const { uses24Hours } = useStatus();
  return {
    units,
    uses24Hours,
    distance: (mm) => formatDistance(mm, units),
    distanceQuantities: (mm) => [distanceQuantity(mm, units)],
    time: (time) => formatTimeOfDay(time, uses24Hours),
  };
}
