import { formatDate, shiftDate } from './dates.js';
import { isServiceDown } from './service.js';

export function dayLabel(date, today) {
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  const sameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, sameYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

export const nightLabel = (date) => `${formatDate(date, 'EEEE')} night`;

export const shortDate = (date) => formatDate(date, 'd MMM');

/** Names a run of days or nights: "Last 14 days", or "14 days to 3 Jan" once it is in the past. */
export function spanLabel(span, end, latest) {
  return end === latest ? `Last ${span}` : `${span} to ${shortDate(end)}`;
}

/** Whole percentages for `shares` that add up to exactly 100: the largest remainders round up. */
export function percentLabels(shares) {
  const percents = shares.map((share) => Math.floor(share * 100));
  const short = 100 - percents.reduce((sum, percent) => sum + percent, 0);
  const remainder = (index) => shares[index] * 100 - percents[index];
  const order = [...shares.keys()].sort((a, b) => remainder(b) - remainder(a));
  for (const index of order.slice(0, short)) percents[index] += 1;
  return percents.map((percent) => (percent === 0 ? '<1%' : `${percent}%`));
}

const MAX_LABEL_LENGTH = 24;

/** An app's label, cut short enough to leave room for the rest of a notification. */
export function shortLabel(label) {
  const letters = [...label];
  return letters.length > MAX_LABEL_LENGTH
    ? `${letters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
    : label;
}

export const countLabel = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const monthLabel = (date) => formatDate(date, 'MMMM yyyy');

/** Joins those of `labels` that are set. */
export const joinLabels = (...labels) => labels.filter(Boolean).join(' · ');

/** A day that was fully tracked needs no label. */
export const COVERAGE_LABELS = { partial: 'Partly tracked', none: 'Not tracked' };

export const UNMEASURED = 'Some apps cannot be measured, such as YouTube and its Shorts.';

/** What to do about a screen with nothing on it. Scrolling is no help while tracking is off. */
export const nextStep = ({ service }) =>
  isServiceDown(service)
    ? 'Nothing counts until tracking is running.'
    : 'Scroll somewhere and come back.';
