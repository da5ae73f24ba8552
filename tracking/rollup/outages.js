import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { dayAt } from '../../utils/dates.js';

/*
 * Accounts for the time between records: it was either watched or an outage. A date with no row is
 * not tracked, so the dates inside a leap of the clock need none.
 */

/** No phone that is on lies untouched for longer, so the dates in between are not true zeros. */
const MAX_QUIET_DAYS = 31;
/** Of a longer outage, only the first and last dates get a row. */
const MAX_OUTAGE_DAYS = 365;
/** Use that is seen this long after a `stop` shows that the service carried on after all. */
const STOP_GRACE_MS = millisecondsInMinute;

/**
 * @typedef {object} Outage
 * @property {number} from
 * @property {number} to
 * @property {boolean} afterShutdown The phone was switched off until `from`.
 */

export function followOutages(saved, ledger, lateNight) {
  const state = { lastTs: null, lastWall: null, day: null, stop: null, ...saved };

  function watchUntil(day) {
    const isQuiet = state.day !== null && day - state.day <= MAX_QUIET_DAYS;
    for (let each = isQuiet ? Math.min(state.day + 1, day) : day; each <= day; each++) {
      ledger.forDay(each).watched += 1;
    }
    state.day = day;
  }

  function beginning({ ts, bootTs, exitTs }) {
    const { stop, lastTs } = state;
    if (stop !== null) return stop.isShutdown ? Math.max(bootTs ?? ts, stop.ts) : stop.ts;
    return exitTs > lastTs && exitTs <= ts ? exitTs : lastTs;
  }

  function postUntracked(fromWall, ms, lastDay) {
    const nights = {};
    let left = ms;
    const firstDay = dayAt(fromWall);
    for (let day = firstDay; left > 0; day++) {
      const wall = Math.max(fromWall, day * millisecondsInDay);
      const room = (day + 1) * millisecondsInDay - wall;
      const share = day >= lastDay ? left : Math.min(left, room);
      ledger.forDay(day).untrackedMs += share;
      lateNight.addOverlap(nights, wall, Math.min(share, room));
      left -= share;
      if (day === firstDay && lastDay - firstDay > MAX_OUTAGE_DAYS) {
        left -= (lastDay - firstDay - 1) * millisecondsInDay;
        day = lastDay - 1;
      }
    }
    for (const [night, late] of Object.entries(nights))
      ledger.forDay(Number(night)).nightUntrackedMs += late;
  }

  return {
    state,
    /** A record shows that this moment was watched. */
    pass(ts, wall) {
      const day = dayAt(wall);
      if (day !== state.day) watchUntil(day);
      state.lastTs = ts;
      state.lastWall = wall;
    },
    noteUse(ts) {
      if (state.stop !== null && ts - state.stop.ts > STOP_GRACE_MS) state.stop = null;
    },
    stop({ ts, reason }) {
      state.stop ??= { ts, isShutdown: reason === 'shutdown' };
    },
    /** @returns {Outage | null} The one that `start` ends. There is none before the first record. */
    endOutage(start, wall) {
      if (state.lastTs === null) return null;
      const from = Math.min(beginning(start), start.ts);
      const afterShutdown = state.stop?.isShutdown === true;
      const fromWall = afterShutdown
        ? wall - (start.ts - from)
        : state.lastWall + (from - state.lastTs);
      if (from > state.lastTs && dayAt(fromWall) !== state.day) watchUntil(dayAt(fromWall));
      postUntracked(fromWall, start.ts - from, dayAt(wall));
      state.day = null;
      state.stop = null;
      return { from, to: start.ts, afterShutdown };
    },
  };
}
