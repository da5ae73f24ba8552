// Follows one lazy list, turning its made-up positions into pixels.
import { clamp } from '../screen.js';
import { newBoundaryWatch, watchBoundaries } from './boundaries.js';
import { asListPosition, newColumnWatch, noteReach, watchColumns } from './columns.js';
import { forgetHeightsFrom, learnHeight, learnOffset, newHeights, plainStep } from './heights.js';
import { advancePaths, firstPaths } from './paths.js';
import { ITEM_UNITS } from './units.js';

/** A list's first steps are read knowing little, so they are kept and read again later. */
const OPENING_STEPS = 80;
/** This many unmeasured rows are counted anew whenever the row height is revised. */
const OPEN_ROWS = 400;
/** The share of a step that may go to revising old rows, and the most that it may add in all. */
const MAX_CORRECTION = 0.3;
const MAX_CATCH_UP_DP = 600;
const MIN_STEP_MS = 8;

export function newList(position, pxPerDp) {
  const list = {
    position,
    heights: newHeights(position, pxPerDp),
    boundaries: newBoundaryWatch(),
    grid: newColumnWatch(),
    paths: null,
    totalPx: 0,
    owedPx: 0,
    revisionPx: 0,
    opening: { position, steps: [] },
  };
  startPaths(list, position);
  return list;
}

const durationOf = (elapsedMs) =>
  elapsedMs < 0 ? null : (elapsedMs > MIN_STEP_MS ? elapsedMs : MIN_STEP_MS) / 100;

const totalPx = ({ paths, heights }) => paths[0].knownPx + paths[0].openRows * heights.rowPx;

function startPaths(list, position) {
  list.paths = firstPaths(asListPosition(position, list.grid), list.heights);
}

function advance(list, position, duration, pxPerDp) {
  const listPosition = asListPosition(position, list.grid);
  list.paths = advancePaths(list.paths, listPosition, duration, list.heights, pxPerDp);
}

function rereadOpening(list, pxPerDp) {
  const { steps } = list.opening;
  let { position } = list.opening;
  startPaths(list, position);
  for (let i = 0; i < steps.length; i += 2) {
    position += steps[i];
    advance(list, position, durationOf(steps[i + 1]), pxPerDp);
  }
}

function learnBoundary({ heights, grid }, boundary, pxPerDp) {
  const { columns } = grid;
  watchColumns(grid, boundary);
  if (grid.columns !== columns) forgetHeightsFrom(heights, 0, pxPerDp);
  const heightPx = grid.columns * ITEM_UNITS - boundary.leap;
  if (heightPx > 0) learnHeight(heights, heightPx, pxPerDp);
}

/** Takes in what a step shows of the rows; true if that overturns how they were being read. */
function study(list, position, duration, pxPerDp) {
  const { heights, grid, position: from } = list;
  const wasShort = heights.isShort;
  const { columns } = grid;
  learnOffset(heights, from, position, pxPerDp);
  noteReach(grid, position);
  const boundary = watchBoundaries(
    list.boundaries,
    from,
    position,
    duration,
    plainStep(heights),
    pxPerDp,
  );
  if (boundary !== null) learnBoundary(list, boundary, pxPerDp);
  return wasShort !== heights.isShort || grid.columns !== columns;
}

/** Brings the reading of the steps so far up to date with what is now known of the rows. */
function revise(list, isOverturned, pxPerDp) {
  const isOpeningFull = list.opening?.steps.length === 2 * OPENING_STEPS;
  if (list.opening !== null && (isOverturned || isOpeningFull)) {
    rereadOpening(list, pxPerDp);
  } else if (isOverturned) {
    startPaths(list, list.position);
    list.totalPx = 0;
  }
  if (isOpeningFull) list.opening = null;
  const revisedPx = totalPx(list);
  list.revisionPx += revisedPx - list.totalPx;
  list.totalPx = revisedPx;
}

/** Fixes the price of the oldest unmeasured rows. */
function closeRows(list) {
  const rows = list.paths[0].openRows - OPEN_ROWS;
  if (rows <= 0 || list.opening !== null) return;
  for (const path of list.paths) path.openRows -= rows;
  list.totalPx = totalPx(list);
}

/** Distance once counted cannot be taken back, so corrections are made in the steps that follow. */
function pay(list, stepPx, pxPerDp) {
  const limit = MAX_CORRECTION * (stepPx > 0 ? stepPx : 0);
  // A larger offset proves that short rows are taller than was thought, so that is paid at once.
  const correctionPx = clamp(list.revisionPx, -limit, list.heights.isShort ? Infinity : limit);
  list.revisionPx -= correctionPx;
  list.owedPx += stepPx + correctionPx;
  const mostPx = Math.abs(list.paths[0].stepPx) + MAX_CATCH_UP_DP * pxPerDp;
  const paidPx = Math.round(clamp(list.owedPx, 0, mostPx));
  list.owedPx -= paidPx;
  return paidPx;
}

/**
 * Returns the signed pixels to count for a new position.
 *
 * @param elapsedMs Since the last position, or -1 after a pause.
 */
export function followList(list, position, elapsedMs, pxPerDp) {
  const duration = durationOf(elapsedMs);
  revise(list, study(list, position, duration, pxPerDp), pxPerDp);
  list.opening?.steps.push(position - list.position, elapsedMs);
  list.position = position;
  advance(list, position, duration, pxPerDp);

  const beforePx = list.totalPx;
  list.totalPx = totalPx(list);
  const paidPx = pay(list, list.totalPx - beforePx, pxPerDp);
  closeRows(list);
  return list.paths[0].stepPx < 0 ? -paidPx : paidPx;
}
