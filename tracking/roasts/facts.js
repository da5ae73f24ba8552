import { millisecondsInMinute } from 'date-fns/constants';
import { dateOfDay, timeOfDayAt } from '../../utils/dates.js';
import { formatDistance, roundedMm } from '../../utils/distance.js';
import { formatDuration } from '../../utils/duration.js';
import { countLabel, shortLabel } from '../../utils/labels.js';
import { formatTimeOfDay } from '../../utils/timeOfDay.js';
import { landmarkBelow } from '../landmarks.js';
import { lateNightWindow } from '../nights.js';
import { lengthOf } from '../rollup/sitting.js';
import { FIRST_HOUR_MS } from '../rollup/wake.js';
import { shownTier } from './tiers.js';

/**
 * @typedef {object} Moment What a roast is about: a day from `dayInContext`, and then either
 *   `isFinished`, for a summary, or the rest.
 * @property {import('../../storage/reports.js').Day} day
 * @property {import('../../storage/reports.js').AppRow[]} apps
 * @property {import('../../storage/reports.js').Day[]} recent Up to and including `day`.
 * @property {number | null} usualMm
 * @property {number} recordMm
 * @property {boolean} [isFinished]
 * @property {number} [now]
 * @property {number} [wall]
 * @property {boolean} [uses24Hours]
 * @property {object | null} [sitting] The latest `Sitting`, with its `appLabel` and `isOneApp`.
 * @property {{ tier: number, isAboutSitting: boolean }} [live] For a live roast.
 *
 * @typedef {object} Facts
 * @property {'mild' | 'savage'} level
 * @property {number} tier
 * @property {Record<string, Record<string, string | undefined>>} situations The blanks of each
 *   situation that holds. One that is undefined rules out the lines that use it.
 */

const MIN_ROASTED_MM = 10;
/** Less than this is no night, morning or usual day worth a mention. */
const NOTABLE_MM = 1000;
/** The user may set the window to any hours, but only these can be called night. */
const isNightTime = (time) => time >= '21:00' || time < '06:00';
const LONG_SITTING_MS = 15 * millisecondsInMinute;
/** On Today, a sitting that ended longer ago than this is old news. */
const SITTING_RECALL_MS = 5 * millisecondsInMinute;
const WELL_OVER = 1.5;
const WELL_UNDER = 0.6;
const TYPING_RATIO = 4;
const MIN_COMPARED_SECONDS = 300;

const minutes = (ms) => countLabel(Math.floor(ms / millisecondsInMinute), 'minute');
/** Rounded down, so that it never claims too much. */
const times = (ratio) => `${ratio < 10 ? Math.floor(ratio * 10) / 10 : Math.floor(ratio)} times`;
const label = (text) => (text ? shortLabel(text) : undefined);

function late({ wall, recent, uses24Hours }, distance, settings) {
  const window = lateNightWindow(settings);
  const time = timeOfDayAt(wall);
  if (!window.contains(wall) || !isNightTime(time)) return null;
  const tonight = dateOfDay(window.nightAt(wall));
  const nights = recent.filter((day) => day.date <= tonight);
  const run = nights.length - 1 - nights.findLastIndex((night) => night.lateNightMm < NOTABLE_MM);
  if (run === 0) return null;
  return {
    time: formatTimeOfDay(time, uses24Hours),
    tonight: distance(nights.at(-1).lateNightMm),
    // A run that reaches past the days at hand is of unknown length.
    nights: run > 1 && run < nights.length ? `${run} nights` : undefined,
  };
}

function morning({ day, now, wall }, distance) {
  const awakeMs = now - day.wakeTs;
  const isFirstHour = awakeMs >= 2 * millisecondsInMinute && awakeMs < FIRST_HOUR_MS;
  if (!isFirstHour || timeOfDayAt(wall) >= '12:00' || day.firstHourMm < NOTABLE_MM) return null;
  return { awake: minutes(awakeMs), firstHour: distance(day.firstHourMm) };
}

function longSitting({ sitting, now }, distance) {
  if (!sitting || lengthOf(sitting) < LONG_SITTING_MS) return null;
  if (Math.abs(now - sitting.end) > SITTING_RECALL_MS) return null;
  return {
    minutes: minutes(lengthOf(sitting)),
    distance: distance(sitting.distanceUm / 1000),
    app: sitting.isOneApp ? label(sitting.appLabel) : undefined,
  };
}

function over({ day, usualMm }, distance) {
  if (!(usualMm >= NOTABLE_MM) || day.totalMm < WELL_OVER * usualMm) return null;
  const ratio = day.totalMm / usualMm;
  return { distance: distance(day.totalMm), usual: distance(usualMm), times: times(ratio) };
}

/** Until there is a usual day, every other day would be a record. */
function record({ day, usualMm, recordMm }, distance) {
  if (usualMm === null || recordMm < NOTABLE_MM) return null;
  if (roundedMm(day.totalMm) <= roundedMm(recordMm)) return null;
  const blanks = { distance: distance(day.totalMm), record: distance(recordMm) };
  return blanks.distance === blanks.record ? null : blanks;
}

function typing({ day: { scrollSeconds, typingSeconds } }) {
  if (scrollSeconds < Math.max(MIN_COMPARED_SECONDS, TYPING_RATIO * typingSeconds)) return null;
  const hasTyped = typingSeconds > 0;
  return {
    scrolling: formatDuration(scrollSeconds),
    typing: hasTyped ? formatDuration(typingSeconds) : undefined,
    times: hasTyped ? times(scrollSeconds / typingSeconds) : undefined,
  };
}

function under({ day, usualMm }, distance) {
  if (day.coverage !== 'full' || !(usualMm >= NOTABLE_MM)) return null;
  if (day.totalMm > WELL_UNDER * usualMm) return null;
  const saved = distance(usualMm - day.totalMm);
  return { distance: distance(day.totalMm), usual: distance(usualMm), saved };
}

/** A live roast is about its sitting, and any other about its day. */
function any({ day, apps, live, sitting }, distance) {
  const mm = live?.isAboutSitting ? sitting.distanceUm / 1000 : day.totalMm;
  return {
    distance: distance(mm),
    app: label(live ? sitting.appLabel : apps[0]?.appLabel),
    landmark: landmarkBelow(mm)?.phrase,
  };
}

const OF_A_DAY = { any, over, record, typing };
const OF_A_MOMENT = { ...OF_A_DAY, late, morning, sitting: longSitting };

/**
 * @param {Moment} moment
 * @returns {Facts | null} Null if there is to be no roast.
 */
export function roastFacts(moment, settings) {
  const { day, isFinished, live, wall } = moment;
  if (settings.roastLevel === 'off') return null;
  const distance = (mm) => formatDistance(mm, settings.units);
  const isLate = !isFinished && lateNightWindow(settings).contains(wall);
  const facts = { level: settings.roastLevel, tier: live?.tier ?? shownTier(day.totalMm, isLate) };

  // A day that earns credit gets nothing else.
  const credit = isFinished && under(moment, distance);
  if (credit) return { ...facts, situations: { under: credit } };
  if (!live && day.totalMm < MIN_ROASTED_MM) return null;
  const found = Object.entries(isFinished ? OF_A_DAY : OF_A_MOMENT)
    .map(([name, blanksOf]) => [name, blanksOf(moment, distance, settings)])
    .filter(([, blanks]) => blanks !== null);
  return { ...facts, situations: Object.fromEntries(found) };
}
