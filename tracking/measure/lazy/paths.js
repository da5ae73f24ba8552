// A position does not say which row is first: 1700 is 200 px into row 3, or 700 px into row 2.
// Each path is one reading of the positions so far, weighed by how smooth it makes the motion
// and how usual it makes the rows. Only the likeliest few are kept (a Viterbi search).
import { chanceOfReaching, exactFit, fitStep } from './fit.js';
import { hasShortRows, rowHeight } from './heights.js';
import { forecastStep, missOf, trendOf } from './motion.js';
import { ITEM_UNITS, itemAt } from './units.js';

const MAX_PATHS = 3;
const MIN_WEIGHT = 0.01;
/** The tallest row that is looked for, in items' units. */
const MAX_ROW_ITEMS = 8;
/** A forecast looser than this cannot vouch for a step. */
const GLIDE_SPREAD_DP = 30;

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
  const length = hasShortRows(heights) ? 1 : Math.min(row + 1, MAX_PATHS);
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
  next.weight = path.weight * fit.odds;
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
function stepShortRows(path, position, heights) {
  const row = itemAt(position);
  const offset = position - row * ITEM_UNITS;
  const crossed = row - path.row;
  const inRowPx = offset - path.offset;
  const isForward = crossed === 0 ? inRowPx > 0 : crossed > 0;
  path.stepPx = crossed === 0 ? inRowPx : inRowPx + crossed * rowHeight(heights);
  path.knownPx += isForward ? inRowPx : -inRowPx;
  path.openRows += isForward ? crossed : -crossed;
  path.row = row;
  path.offset = offset;
}

/** Most steps are plainly the same row moving on as forecast, and need no search. */
function glide(path, position, duration, heights, pxPerDp) {
  const offset = position - path.row * ITEM_UNITS;
  if (offset < 0 || (offset > heights.mean && offset > path.offset)) return false;
  const forecast = forecastStep(path, duration, pxPerDp);
  const stepPx = offset - path.offset;
  const miss = stepPx - forecast.mean;
  const loosest = GLIDE_SPREAD_DP * pxPerDp;
  if (miss * miss > forecast.variance || forecast.variance > loosest * loosest) return false;
  extend(path, path, path.row, offset, exactFit(stepPx, forecast, 1), forecast, duration, heights);
  return true;
}

/** For each row that could be first now, the best way to have got there. */
function search(paths, position, duration, heights, pxPerDp) {
  const lastRow = itemAt(position);
  const tallestPx = heights.mean + 3 * Math.sqrt(heights.variance);
  const forecasts = paths.map((path) => forecastStep(path, duration, pxPerDp));
  const found = [];
  for (let row = lastRow; row >= 0 && row > lastRow - MAX_ROW_ITEMS; row -= 1) {
    const offset = position - row * ITEM_UNITS;
    const isUsual = row === lastRow || offset <= tallestPx;
    let best = -1;
    let bestFit = null;
    for (let i = 0; i < paths.length; i += 1) {
      const path = paths[i];
      if (!isUsual && path.row !== row) continue;
      const fit = fitStep(path, row, offset, forecasts[i], heights, pxPerDp);
      if (row > path.row || (row === path.row && offset > path.offset)) {
        fit.odds *= chanceOfReaching(offset, heights) / chanceOfReaching(path.offset, heights);
      }
      if (best < 0 || fit.odds * path.weight > bestFit.odds * paths[best].weight) {
        best = i;
        bestFit = fit;
      }
    }
    if (best < 0) continue;
    const next = newPath(row, position);
    found.push(extend(next, paths[best], row, offset, bestFit, forecasts[best], duration, heights));
  }
  return found;
}

function likeliest(paths) {
  paths.sort((a, b) => b.weight - a.weight);
  const top = paths[0].weight;
  for (const path of paths) path.weight = top > 0 ? path.weight / top : 1;
  return paths.filter((path, rank) => rank < MAX_PATHS && path.weight >= MIN_WEIGHT);
}

/** The paths after one more position, likeliest first. May change `paths` in place. */
export function advancePaths(paths, position, duration, heights, pxPerDp) {
  if (hasShortRows(heights)) {
    stepShortRows(paths[0], position, heights);
    return paths;
  }
  if (paths.length === 1 && glide(paths[0], position, duration, heights, pxPerDp)) return paths;
  return likeliest(search(paths, position, duration, heights, pxPerDp));
}
