import { formatDate } from '../utils/dates.js';
import { formatDistance } from '../utils/distance.js';
import { shortLabel } from './roasts/wording.js';

/*
 * When each summary is due and what it says. The day is always named, never called "yesterday",
 * because a notification can arrive late or be read later still.
 */

/**
 * Whether to send the summary that fell due on `dueDay`, given the last day that was dealt with.
 * One that has just been turned on waits for its next time. Travel can take the date back by up to
 * two days, and those are not sent again; further than that, the clock had been wrong.
 */
export function settleSummary(lastDay, dueDay) {
  if (lastDay === undefined || lastDay > dueDay + 2) return { send: false, lastDay: dueDay };
  return { send: dueDay > lastDay, lastDay: Math.max(dueDay, lastDay) };
}

const dayName = (day) => formatDate(day.date, 'EEEE d MMMM');

export function midnightText(day, roast, units) {
  if (day.totalMm === 0) return { title: dayName(day), body: 'No scrolling was recorded.' };
  const total = `You scrolled ${formatDistance(day.totalMm, units)}.`;
  const body = [`${total} Top app: ${shortLabel(day.topApp)}.`, roast].filter(Boolean).join('\n');
  return { title: dayName(day), body };
}

/** The night of the reported day is the one that has just ended. */
export function morningText(day, units) {
  const distance = (mm) => formatDistance(mm, units);
  const lines = [
    day.totalMm === 0 ? 'No scrolling was recorded.' : `You scrolled ${distance(day.totalMm)}.`,
  ];
  if (day.totalMm > 0 || day.lateNightMm > 0) {
    lines.push(
      `Late that night: ${distance(day.lateNightMm)}.`,
      `First hour awake: ${day.wakeTs === null ? 'no wake detected' : distance(day.firstHourMm)}.`,
    );
  }
  return { title: `Morning report for ${dayName(day)}`, body: lines.join(' ') };
}
