import { DAY, HOUR, MINUTE } from './phone.js';

/* The rules worked out from a whole history at once, slowly, and with none of the app's code. */

const local = (record) => new Date(record.ts + record.offset * MINUTE).toISOString();
const dateOf = (record) => local(record).slice(0, 10);
const timeOf = (record) => local(record).slice(11, 16);
const dayBefore = (date) => new Date(Date.parse(date) - DAY).toISOString().slice(0, 10);
const mmOf = (record) => Math.abs(record.deltaY) / 10;
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

function spans(records, type, gapMs) {
  const found = [];
  let open = null;
  records.forEach((record, index) => {
    const last = open?.at(-1);
    const elsewhere = record.packageName && record.packageName !== last?.packageName;
    const setBack = record.ts < records[index - 1]?.ts;
    if (elsewhere || setBack || record.type === 'start' || record.ts - last?.ts > gapMs)
      open = null;
    if (record.type !== type) return;
    if (!open) found.push((open = []));
    open.push(record);
  });
  return found;
}

/** Each stretch of a span between two of its events, as [date, ms]. */
const slices = (span) =>
  span.slice(1).flatMap((record, index) => {
    const previous = span[index];
    const ms = record.ts - previous.ts;
    if (dateOf(record) === dateOf(previous)) return [[dateOf(record), ms]];
    const midnight = Date.parse(dateOf(previous)) + DAY - previous.offset * MINUTE;
    const before = Math.min(ms, midnight - previous.ts);
    return [
      [dateOf(previous), before],
      [dateOf(record), ms - before],
    ];
  });

function nightOf(record, { lateStart, lateEnd }) {
  const time = timeOf(record);
  const inside =
    lateStart < lateEnd ? time >= lateStart && time < lateEnd : time >= lateStart || time < lateEnd;
  if (!inside) return null;
  const startedOn = time >= lateStart ? dateOf(record) : dayBefore(dateOf(record));
  return lateStart >= '12:00' ? startedOn : dayBefore(startedOn);
}

/** The records that woke the user, each with the index at which that became known. */
function wakes(records) {
  const found = [];
  let [darkSince, lit] = [null, null];
  records.forEach((record, index) => {
    if (record.type === 'start') [darkSince, lit] = [record.screenOn ? null : record.ts, null];
    else if (record.on === false) [darkSince, lit] = [darkSince ?? record.ts, null];
    else if (record.on || record.type === 'unlock') lit ??= record;
    if (!lit || !['unlock', 'scroll', 'text'].includes(record.type)) return;

    const slept = darkSince !== null && lit.ts - darkSince >= 3 * HOUR;
    const first = !found.some((wake) => dateOf(wake) === dateOf(lit));
    if (slept && first && timeOf(lit) >= '04:00' && timeOf(lit) < '13:00') {
      found.push({ ...lit, index });
    }
    [darkSince, lit] = [null, null];
  });
  return found;
}

/** `{ 'DATE FIELD': amount, 'DATE PACKAGE': mm }`, with times in milliseconds. */
export function recompute(history, settings) {
  const records = history.filter((record) => record.deltaY !== 0);
  const totals = {};
  const add = (date, field, amount) =>
    (totals[`${date} ${field}`] = (totals[`${date} ${field}`] ?? 0) + amount);

  for (const session of spans(records, 'scroll', 10_000)) {
    const duration = session.at(-1).ts - session[0].ts;
    const mm = sum(session.map(mmOf));
    for (const [date, ms] of duration ? slices(session) : [[dateOf(session[0]), 0]]) {
      const share = duration ? (mm * ms) / duration : mm;
      add(date, 'scrollMs', ms);
      add(date, 'totalMm', share);
      add(date, session[0].packageName, share);
    }
  }
  for (const [date, ms] of spans(records, 'text', 3000).flatMap(slices)) add(date, 'typingMs', ms);

  const woken = wakes(records);
  for (const wake of woken) add(dateOf(wake), 'wakeTs', wake.ts);
  records.forEach((record, index) => {
    if (record.type !== 'scroll') return;
    const night = nightOf(record, settings);
    if (night) add(night, 'lateNightMm', mmOf(record));
    const wake = woken.findLast((each) => each.index <= index);
    if (record.ts >= wake?.ts && record.ts < wake.ts + HOUR) {
      add(dateOf(wake), 'firstHourMm', mmOf(record));
    }
  });
  return totals;
}
