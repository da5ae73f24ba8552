// A position does not say which row is first: 1700 is 200 px into row 3, or 700 px into row 2.
// Each path is one reading of the positions so far, weighed by how smooth it makes the motion
// and how usual it makes the rows. Only the likeliest few are kept (a Viterbi search).
import { chanceOfReaching, exactFit, fitStep } from './fit.js';
import { forecastStep, missOf, trendOf } from './motion.js';
import { ITEM_UNITS, itemAt } from './units.js';

const MAX_PATHS = 5;
const MIN_WEIGHT = 0.003;
/** The tallest row that is looked for, in items' units. */
const MAX_ROW_ITEMS = 8;
/** A forecast looser than this cannot vouch for a step. */
const GLIDE_SPREAD_DP = 15;

/**
 * A path's distance is `knownPx` plus `openRows` times the row height. `link` is the covariance of
 * that distance with the speed, by which a later step corrects earlier ones.
 */
const newPath = (row, position) => ({
  row,
  offset: position - row * ITEM_UNITS,
  weight: 1,
  knownPx: 0,
  openRows: 0,
  stepPx: 0,
  link: 0,
  age: 0,
  speed: 0,
  doubt: 0,
  trend: 1,
  miss: 0,
});

export function firstPaths(position, heights) {
  const row = itemAt(position);
  const length = heights.isShort ? 1 : Math.min(row + 1, MAX_PATHS);
  return Array.from({ length }, (_, back) => newPath(row - back, position));
}

/** Writes into `next`, which may be `path` itself, the path after one more step. */
function extend(next, path, row, offset, fit, forecast, duration, heights) {
  const { stepPx, doubt } = fit;
  const { age, speed: lastSpeed, doubt: lastDoubt } = path;
  const isFirst = duration === null || age === 0;
  const speed = isFirst ? stepPx : stepPx / duration;
  const hindsight = forecast.carry * fit.surprise;
  const openRows = row === path.row ? 0 : Math.abs(row - path.row) * fit.blindness;
  const correctionPx = (lastSpeed < 0 ? -hindsight : hindsight) * path.link;

  next.row = row;
  next.offset = offset;
  next.knownPx = path.knownPx + Math.abs(stepPx) - openRows * heights.mean + correctionPx;
  next.openRows = path.openRows + openRows;
  next.stepPx = stepPx;
  next.link = forecast.carry * path.link * fit.gain + doubt;
  next.age = isFirst ? 1 : 2;
  next.speed = speed;
  next.doubt = doubt;
  next.trend =
    isFirst || age === 1 ? 1 : trendOf(speed, lastSpeed + hindsight * lastDoubt, doubt + lastDoubt);
  next.miss = missOf(path.miss, stepPx, forecast);
  return next;
}

/** Where rows are shorter than an item's units, a position can be read in only one way. */
function stepShortRows(path, position, rowPx) {
  const row = itemAt(position);
  const offset = position - row * ITEM_UNITS;
  const crossed = row - path.row;
  const inRowPx = offset - path.offset;
  const isForward = crossed === 0 ? inRowPx > 0 : crossed > 0;
  path.stepPx = inRowPx + crossed * rowPx;
  path.knownPx += isForward ? inRowPx : -inRowPx;
  path.openRows += isForward ? crossed : -crossed;
  path.row = row;
  path.offset = offset;
}

/** Most steps are plainly the same row moving on as forecast, and need no search. */
function glide(paths, position, duration, heights, pxPerDp) {
  const best = paths[0];
  const stepPx = position - best.row * ITEM_UNITS - best.offset;
  const offset = best.offset + stepPx;
  const excess = offset - heights.mean;
  if (offset < 0 || (stepPx > 0 && excess > 0 && excess * excess > heights.variance)) return false;
  const forecast = forecastStep(best, duration, pxPerDp);
  const miss = stepPx - forecast.mean;
  const loosest = GLIDE_SPREAD_DP * pxPerDp;
  if (miss * miss > 2 * forecast.variance || forecast.variance > loosest * loosest) return false;

  // Rivals that agree on the motion differ only in their row; the others have been proved wrong.
  const { speed } = best;
  extend(best, best, best.row, offset, exactFit(stepPx, forecast), forecast, duration, heights);
  let kept = 1;
  for (let i = 1; i < paths.length; i += 1) {
    const rival = paths[i];
    const gap = rival.speed - speed;
    const isRefuted = gap * gap > 4 * forecast.variance || rival.offset + stepPx < 0;
    if (isRefuted || rival.row === best.row) continue;
    moveWith(rival, best);
    paths[kept] = rival;
    kept += 1;
  }
  if (kept < paths.length) paths.length = kept;
  return true;
}

function moveWith(rival, { stepPx, age, speed, trend, miss }) {
  rival.offset += stepPx;
  rival.knownPx += stepPx < 0 ? -stepPx : stepPx;
  rival.stepPx = stepPx;
  rival.age = age;
  rival.speed = speed;
  rival.trend = trend;
  rival.miss = miss;
  rival.doubt = 0;
  rival.link = 0;
}

/** Puts a reading in its place among the likeliest few; returns the score that the next needs. */
function rank(readings, reading) {
  let place = readings.length < MAX_PATHS ? readings.length : MAX_PATHS - 1;
  for (; place > 0 && readings[place - 1].score < reading.score; place -= 1) {
    readings[place] = readings[place - 1];
  }
  readings[place] = reading;
  const last = readings.length === MAX_PATHS ? readings[MAX_PATHS - 1].score : 0;
  return Math.max(last, MIN_WEIGHT * readings[0].score);
}

/** For each row that could be first now: the best way to have stayed in it, and to have entered. */
function findReadings(paths, forecasts, position, heights, pxPerDp) {
  const lastRow = itemAt(position);
  const tallestPx = heights.mean + 2 * Math.sqrt(heights.variance);
  const readings = [];
  let minScore = 0;
  for (let row = lastRow; row >= 0 && row > lastRow - MAX_ROW_ITEMS; row -= 1) {
    const offset = position - row * ITEM_UNITS;
    const canEnter = row === lastRow || offset <= tallestPx;
    if (!canEnter && !hasPathBy(paths, row)) break;
    const reach = chanceOfReaching(offset, heights);
    let entry = null;
    for (let from = 0; from < paths.length; from += 1) {
      const path = paths[from];
      const stays = path.row === row;
      if (!stays && !canEnter) continue;
      const prior = path.weight * reach;
      const minOdds = (stays || entry === null ? minScore : entry.score) / prior;
      const fit = fitStep(path, row, offset, forecasts[from], heights, pxPerDp, minOdds);
      if (fit === null) continue;
      const reading = { score: prior * fit.odds, from, row, offset, fit };
      if (stays) minScore = rank(readings, reading);
      else entry = reading;
    }
    if (entry !== null && entry.score >= minScore) minScore = rank(readings, entry);
  }
  return readings;
}

function hasPathBy(paths, row) {
  for (let i = 0; i < paths.length; i += 1) if (paths[i].row <= row) return true;
  return false;
}

function search(paths, position, duration, heights, pxPerDp) {
  const forecasts = paths.map((path) => forecastStep(path, duration, pxPerDp));
  const readings = findReadings(paths, forecasts, position, heights, pxPerDp);
  const top = readings[0];
  const found = [];
  for (let i = 0; i < readings.length && readings[i].score >= MIN_WEIGHT * top.score; i += 1) {
    const { from, row, offset, fit } = readings[i];
    const next = newPath(row, position);
    next.weight = (paths[from].weight / paths[top.from].weight) * (fit.odds / top.fit.odds);
    found.push(extend(next, paths[from], row, offset, fit, forecasts[from], duration, heights));
  }
  return found;
}

/** The paths after one more position, likeliest first. May change `paths` in place. */
export function advancePaths(paths, position, duration, heights, pxPerDp) {
  if (heights.isShort) {
    stepShortRows(paths[0], position, heights.rowPx);
    return paths;
  }
  if (glide(paths, position, duration, heights, pxPerDp)) return paths;
  return search(paths, position, duration, heights, pxPerDp);
}
