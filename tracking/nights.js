import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { dayAt, minutesOf } from '../utils/dates.js';

/** Places wall times in the late-night window, whose start is inside it and whose end is not. */
export function lateNightWindow({ lateStart, lateEnd }) {
  const start = minutesOf(lateStart) * millisecondsInMinute;
  const end = minutesOf(lateEnd) * millisecondsInMinute;
  const length = (end - start + millisecondsInDay) % millisecondsInDay;
  const sinceStart = (wall) => (wall - start + 2 * millisecondsInDay) % millisecondsInDay;

  return {
    contains: (wall) => sinceStart(wall) < length,
    /** The day of the latest night begun. A night is named for the noon before it starts. */
    nightAt: (wall) => dayAt(wall - sinceStart(wall) - millisecondsInDay / 2),
  };
}
