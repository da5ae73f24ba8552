// A position does not say which row is first: 1700 is 200 px into row 3, or 700 px into row 2.
// Each path is one reading of the positions so far, weighed by how smooth it makes the motion
// and how usual it makes the rows. Only the likeliest few are kept (a Viterbi search).
import { forecastStep, missOf, PUSH_DP, trendOf } from './motion.js';
import { ANY_ROW_SPREAD_DP, expectedHeight, hasShortRows, ITEM_UNITS } from './rows.js';

const MAX_PATHS = 4;
const MIN_WEIGHT = 0.002;
const MAX_ROW_ITEMS = 8;
/** The chances of a row unlike the others, and of a sudden push. */
const ODD_ROW = 0.03;
const PUSH = 0.03;

export function firstPaths(position, rows) {
  const row = Math.floor(position / ITEM_UNITS);
  const count = hasShortRows(rows) ? 1 : Math.min(row + 1, MAX_PATHS);
  return Array.from({ length: count }, (_, back) => ({
    row: row - back,
    offset: position - (row - back) * ITEM_UNITS,
    weight: 1,
    totalPx: 0,
    age: 0,
    speed: 0,
    doubt: 0,
    trend: 1,
    miss: 0,
    inRow: false,
    crossing: null,
    rowPx: null,
  }));
}

/** Student's t with three degrees of freedom, whose heavy tails forgive a surprise. */
function likelihood(miss, variance) {
  const tail = 1 + (miss * miss) / (3 * variance);
  return 1 / (Math.sqrt(variance) * tail * tail);
}

/** The chance that a row is taller than `offset`. */
function reaches(offset, height) {
  const z = (offset - height.mean) / Math.sqrt(height.variance);
  const usual = 0.5 - (0.5 * z) / Math.sqrt(0.8 + z * z);
  return usual + (ODD_ROW * height.mean) / (height.mean + offset);
}

/**
 * The likeliest step from a path to a new row and offset. The rows that went by predict one size,
 * the motion another; each is trusted by its variance.
 */
function fitStep(path, row, offset, forecast, height, pxPerDp) {
  const crossed = row - path.row;
  const count = Math.abs(crossed);
  const inRowPx = offset - path.offset;
  const byRows = inRowPx + crossed * height.mean;
  let { mean, variance } = forecast;
  let rowVariance = count * height.variance;
  let odds = likelihood(byRows - mean, variance + rowVariance);

  if (count > 0) {
    const oddVariance = rowVariance + (ANY_ROW_SPREAD_DP * pxPerDp) ** 2;
    const oddOdds = ODD_ROW * likelihood(byRows - mean, variance + oddVariance);
    if (oddOdds > odds) {
      odds = oddOdds;
      rowVariance = oddVariance;
    }
  }
  const pushVariance = (PUSH_DP * pxPerDp) ** 2 + mean * mean;
  const pushOdds = PUSH * likelihood(byRows - mean, pushVariance + count * height.variance);
  const isPush = pushOdds > odds;
  if (isPush) {
    odds = pushOdds;
    variance = pushVariance;
    rowVariance = count * height.variance;
  }

  const gain = rowVariance / (rowVariance + variance);
  let stepPx = byRows + gain * (mean - byRows);
  // The row that went by was at least as tall as the offset seen in it.
  const shortfall = crossed > 0 ? offset - stepPx : crossed < 0 ? stepPx + path.offset : 0;
  if (shortfall > 0) {
    stepPx += Math.sign(crossed) * shortfall;
    odds *= likelihood(shortfall, variance) * Math.sqrt(variance);
  }
  if (crossed > 0 || (crossed === 0 && inRowPx > 0)) odds *= reaches(offset, height);
  if (crossed > 0 || (crossed === 0 && inRowPx > 0)) odds /= reaches(path.offset, height);
  const surprise = isPush ? 0 : (byRows - mean) / (variance + rowVariance);
  return { stepPx, doubt: gain * variance, odds, surprise };
}

/** A row that went by between two steps within a row is measured by their speeds. */
function heightBetween({ speedBefore, duration, inRowPx, crossed }, speedAfter) {
  const ratio = speedAfter / speedBefore;
  if (!(ratio > 0.4 && ratio < 1.5)) return null;
  const heightPx = (speedBefore * Math.sqrt(ratio) * duration - inRowPx) / crossed;
  return heightPx > 0 ? heightPx : null;
}

function extend(path, row, offset, fit, forecast, duration) {
  const isFirst = duration === null || path.age === 0;
  const crossed = row - path.row;
  const speed = isFirst ? fit.stepPx : fit.stepPx / duration;
  // This step also says something about the last one, where that was in doubt.
  const hindsight = forecast.carry * path.doubt * fit.surprise;
  const speedBefore = path.speed + hindsight;
  const isMeasurable = !isFirst && path.age > 1 && path.inRow && Math.abs(crossed) === 1;
  return {
    row,
    offset,
    weight: path.weight * fit.odds,
    totalPx: path.totalPx + Math.abs(fit.stepPx) + Math.abs(speedBefore) - Math.abs(path.speed),
    age: isFirst ? 1 : Math.min(path.age + 1, 3),
    speed,
    doubt: fit.doubt,
    trend: isFirst || path.age === 1 ? 1 : trendOf(speed, speedBefore),
    miss: missOf(path, fit.stepPx, forecast),
    inRow: crossed === 0,
    crossing: isMeasurable
      ? { speedBefore, duration, inRowPx: offset - path.offset, crossed }
      : null,
    rowPx: !isFirst && crossed === 0 && path.crossing ? heightBetween(path.crossing, speed) : null,
  };
}

/** Most steps are plainly the same row moving on as forecast, and need no search. */
function glide(path, position, duration, height, pxPerDp) {
  const offset = position - path.row * ITEM_UNITS;
  if (offset < 0 || (offset > height.mean && offset > path.offset)) return null;
  const forecast = forecastStep(path, duration, pxPerDp);
  const stepPx = offset - path.offset;
  const miss = stepPx - forecast.mean;
  if (miss * miss > forecast.variance || forecast.variance > (40 * pxPerDp) ** 2) return null;
  const fit = { stepPx, doubt: 0, odds: 1, surprise: miss / forecast.variance };
  return extend(path, path.row, offset, fit, forecast, duration);
}

function search(paths, position, duration, rows, height, pxPerDp) {
  const lastRow = Math.floor(position / ITEM_UNITS);
  const tallestPx = hasShortRows(rows) ? 0 : height.mean + 3 * Math.sqrt(height.variance);
  const forecasts = paths.map((path) => forecastStep(path, duration, pxPerDp));
  const found = [];
  for (let row = lastRow; row >= 0 && row > lastRow - MAX_ROW_ITEMS; row -= 1) {
    const offset = position - row * ITEM_UNITS;
    const isUsual = row === lastRow || offset <= tallestPx;
    let best = -1;
    let bestFit = null;
    for (let i = 0; i < paths.length; i += 1) {
      const path = paths[i];
      if (!isUsual && (path.row !== row || tallestPx === 0)) continue;
      const fit = fitStep(path, row, offset, forecasts[i], height, pxPerDp);
      if (best < 0 || fit.odds * path.weight > bestFit.odds * paths[best].weight) {
        best = i;
        bestFit = fit;
      }
    }
    if (best >= 0) found.push(extend(paths[best], row, offset, bestFit, forecasts[best], duration));
    if (tallestPx === 0) break;
  }
  return found;
}

/** The paths after one more position, likeliest first. */
export function advancePaths(paths, position, duration, rows, pxPerDp) {
  const height = expectedHeight(rows, pxPerDp);
  const glided = paths.length === 1 ? glide(paths[0], position, duration, height, pxPerDp) : null;
  if (glided !== null) return [glided];

  const found = search(paths, position, duration, rows, height, pxPerDp);
  found.sort((a, b) => b.weight - a.weight);
  const top = found[0].weight;
  for (const path of found) path.weight = top > 0 ? path.weight / top : 1;
  return found.filter((path, rank) => rank < MAX_PATHS && path.weight >= MIN_WEIGHT);
}
