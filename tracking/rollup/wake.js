import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { dayAt, timeOfDayAt } from '../../utils/dates.js';

const SLEEP_MS = 3 * millisecondsInHour;
const EARLIEST_MS = 4 * millisecondsInHour;
const LATEST_MS = 13 * millisecondsInHour;
/** A clock set back can bring a date round again, and each date has one wake. */
const DAYS_REMEMBERED = 31;

/**
 * Finds each day's wake: the first screen-on between 04:00 and 13:00 that follows three hours of
 * darkness and is then used. `onWake(day, { ts, time })` is told of it.
 */
export function followWake(saved, onWake) {
  const state = saved ?? { darkSince: null, lit: null, latest: null, days: [] };

  function lightUp(ts, wall) {
    state.lit ??= { ts, wall };
  }

  function markUsed() {
    if (state.lit === null) return;
    const { ts, wall } = state.lit;
    const day = dayAt(wall);
    const timeOfDay = wall - day * millisecondsInDay;
    const slept = state.darkSince !== null && ts - state.darkSince >= SLEEP_MS;
    if (slept && timeOfDay >= EARLIEST_MS && timeOfDay < LATEST_MS && !state.days.includes(day)) {
      state.latest = { ts, day };
      state.days = [...state.days, day].slice(-DAYS_REMEMBERED);
      onWake(day, { ts, time: timeOfDayAt(wall) });
    }
    state.lit = null;
    state.darkSince = null;
  }

  return {
    state,
    lightUp,
    markUsed,
    /** A screen that lit and was not used leaves the darkness unbroken. */
    goDark(ts) {
      state.lit = null;
      state.darkSince ??= ts;
    },
    /** An outage is no evidence of sleep. */
    restart(ts, screenOn) {
      state.lit = null;
      state.darkSince = screenOn ? null : ts;
    },
    /** The day whose first hour holds `ts`, or null. */
    firstHourDay(ts) {
      const { latest } = state;
      return latest !== null && ts >= latest.ts && ts - latest.ts < millisecondsInHour
        ? latest.day
        : null;
    },
  };
}
