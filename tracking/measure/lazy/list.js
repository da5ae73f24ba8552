// Follows one lazy list, turning its made-up positions into pixels.
import { asListPosition, newColumnWatch, watchColumns } from './columns.js';
import { advancePaths, firstPaths } from './paths.js';
import { forgetHeights, hasShortRows, learnHeight, newRows, noteOffset } from './rows.js';

/** A list's first steps are read knowing little, so they are kept and read again later. */
const OPENING_STEPS = 40;
const MIN_STEP_MS = 8;

export function newList(position) {
  const rows = newRows();
  noteOffset(rows, position);
  return {
    position,
    rows,
    watch: newColumnWatch(),
    paths: firstPaths(position, rows),
    paidPx: 0,
    opening: { position, steps: [] },
  };
}

function advance(list, position, duration, pxPerDp) {
  const { rows } = list;
  const listPosition = asListPosition(position, rows.columns);
  list.paths = advancePaths(list.paths, listPosition, duration, rows, pxPerDp);
  const { rowPx } = list.paths[0];
  if (rowPx !== null) learnHeight(rows, rowPx);
}

function startPaths(list, position) {
  list.paths = firstPaths(asListPosition(position, list.rows.columns), list.rows);
}

function rereadOpening(list, pxPerDp) {
  startPaths(list, list.opening.position);
  for (const [position, duration] of list.opening.steps) advance(list, position, duration, pxPerDp);
}

/** Takes in what a position shows of the rows; true if that overturns how they were being read. */
function reviseLayout(list, position) {
  const { rows } = list;
  const wasShort = hasShortRows(rows);
  const columns = watchColumns(list.watch, list.position, position);
  const isRegrouped = columns !== rows.columns;
  rows.columns = columns;
  noteOffset(rows, position);
  return isRegrouped || wasShort !== hasShortRows(rows);
}

/**
 * Returns the signed pixels to count for a new position. Distance once counted cannot be taken
 * back, so when a better reading lowers the total, later steps count less until it is made up.
 *
 * @param elapsedMs Since the last position, or null after a pause.
 */
export function followList(list, position, elapsedMs, pxPerDp) {
  const duration = elapsedMs === null ? null : Math.max(elapsedMs, MIN_STEP_MS) / 100;
  const { opening } = list;
  if (reviseLayout(list, position)) {
    forgetHeights(list.rows);
    if (opening) rereadOpening(list, pxPerDp);
    else {
      list.paidPx -= list.paths[0].totalPx;
      startPaths(list, list.position);
    }
  }
  if (opening?.steps.length === OPENING_STEPS) {
    rereadOpening(list, pxPerDp);
    list.opening = null;
  }
  list.opening?.steps.push([position, duration]);
  list.position = position;
  advance(list, position, duration, pxPerDp);

  const { totalPx, speed } = list.paths[0];
  const duePx = Math.round(totalPx - list.paidPx);
  if (duePx <= 0) return 0;
  list.paidPx += duePx;
  return speed < 0 ? -duePx : duePx;
}
