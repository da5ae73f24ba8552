import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { minutesOf } from './dates.js';

/** Shows a stored 'HH:mm' time on a 12- or 24-hour clock. */
export function formatTimeOfDay(time, uses24Hours) {
  return format(new UTCDate(minutesOf(time) * 60_000), uses24Hours ? 'HH:mm' : 'h:mm\u00A0a');
}
