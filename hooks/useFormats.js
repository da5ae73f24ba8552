import { useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { distanceQuantity, formatDistance } from '../utils/distance.js';
import { formatTimeOfDay } from '../utils/timeOfDay.js';
import { useSettings } from './useSettings.js';

const readHourCycle = () => Boolean(getCalendars()[0].uses24hourClock);

/** Formatters for the user's units and the phone's 12- or 24-hour setting. */
export function useFormats() {
  const { units } = useSettings();
  const { data: uses24Hours } = useQuery({
    queryKey: ['hour-cycle'],
    queryFn: readHourCycle,
    initialData: readHourCycle,
  });
  return {
    units,
    uses24Hours,
    distance: (mm) => formatDistance(mm, units),
    distanceQuantities: (mm) => [distanceQuantity(mm, units)],
    time: (time) => formatTimeOfDay(time, uses24Hours),
  };
}
