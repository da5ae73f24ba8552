import { journalText } from './histories.js';
import { FEED } from './phone.js';
import { replayText } from './replayText.js';

/* Records for telling what a phone did. A time is 'DD HH:mm[:ss]' in January 2027, or an ISO time. */

export const time = (text) =>
  Date.parse(text.includes('T') ? `${text}Z` : `2027-01-${text.replace(' ', 'T')}Z`);

const record = (type, defaults) => (at, more) => ({
  type,
  ts: time(at),
  offset: 0,
  ...defaults,
  ...more,
});

export const start = record('start', { screenOn: true });
export const stop = record('stop', { reason: 'off' });
export const shutdown = record('stop', { reason: 'shutdown' });
export const on = record('screen', { on: true });
export const off = record('screen', { on: false });
export const unlock = record('unlock');
export const typing = record('text', { packageName: FEED });
/** 10 cm. */
export const scroll = record('scroll', { packageName: FEED, deltaY: 1000 });

/** The totals of a story, which must be the same when the app is killed after every record. */
export async function tell(...history) {
  const totals = await replayText(journalText(history));
  expect(await replayText(journalText(history), { batch: 1 })).toEqual(totals);
  const byDate = (field) => Object.fromEntries(totals.days.map((day) => [day.date, day[field]]));
  return { ...totals, byDate };
}
