// Firefox, Compose columns and a browser's inner scrollers: true positions, and no deltas.
import { addView, latestView, moveToFront, nearestView } from '../memory.js';
import { measured } from '../move.js';
import { isSameGesture } from '../timing.js';
import { deltasCover, noteAdvance } from '../twins.js';
import { hasDelta, hasPosition, isPosition } from './fields.js';

const KIND = 'position';
/** In screens: a step that needs no explanation, and how near its end a page loads more. */
const SMALL_STEP = 0.25;
const LOADING_ZONE = 3;

/** A zoom scales the whole page, and with it the position, about a point on the screen. */
function isZoom(view, position, range, screenPx) {
  const growth = (range - view.range) / (Math.max(view.range, 0) + screenPx);
  const expected = (view.position + screenPx / 2) * growth;
  const slack = (screenPx / 2) * Math.abs(growth) + 0.15 * Math.abs(expected);
  const movedWithIt = Math.abs(position - view.position - expected) <= slack;
  // Near the top of a page that has just loaded much more, any step would fit.
  return movedWithIt && Math.abs(growth) < 1 + view.position / screenPx;
}

/** Whether a record with a new range is the same page, grown or shrunk, and not another one. */
function continuesWithNewRange(view, position, range, ts, screenPx) {
  const step = position - view.position;
  if (isSameGesture(view.ts, ts)) {
    const usual = Math.max(2 * Math.abs(view.step), screenPx * (step > 0 ? 0.5 : SMALL_STEP));
    if (Math.abs(step) <= usual) return true;
  }
  if (range < view.range || step < 0) return false;
  const wasNearEnd = view.range - view.position <= LOADING_ZONE * screenPx;
  return step <= screenPx * (wasNearEnd ? 1 : SMALL_STEP);
}

/** A page that turns up at its top, after a pause and from far below, was opened, not scrolled. */
const isBackAtTop = (view, position, ts, screenPx) =>
  !isSameGesture(view.ts, ts) &&
  position < SMALL_STEP * screenPx &&
  view.position - position > screenPx;

function findView(app, className, axis, position, range, ts, screen) {
  const latest = latestView(app, KIND, className, axis);
  if (latest === null) return null;
  const isInReach = (view) => Math.abs(position - view.position) <= screen.jumpPx;
  if (latest.range === range && isSameGesture(latest.ts, ts) && isInReach(latest)) return latest;

  const screenPx = screen.size[axis];
  const known = nearestView(app, KIND, className, axis, position, range);
  if (known && isInReach(known) && !isBackAtTop(known, position, ts, screenPx)) return known;
  if (latest.range === range) return null;
  if (isZoom(latest, position, range, screenPx)) {
    latest.position = position;
    return latest;
  }
  return continuesWithNewRange(latest, position, range, ts, screenPx) ? latest : null;
}

/** The signed step of whichever view this position belongs to; 0 for a view's first position. */
function stepAlong(app, className, axis, position, range, ts, screen) {
  const view = findView(app, className, axis, position, range, ts, screen);
  if (view === null) {
    addView(app, { kind: KIND, className, axis, ts, position, range, step: 0 });
    return 0;
  }
  const isCovered = deltasCover(app, className, view.ts, ts);
  moveToFront(app.views, view);
  view.step = position - view.position;
  view.position = position;
  view.range = range;
  view.ts = ts;
  return isCovered ? 0 : view.step;
}

export const hasRange = (app, className, axis, range) =>
  nearestView(app, KIND, className, axis, 0, range) !== null;

/** @param scale Pixels per unit of position. */
export function readPositions(record, className, app, screen, scale) {
  const { ts, scrollX, scrollY, maxScrollX, maxScrollY } = record;
  const x = isPosition(scrollX, maxScrollX)
    ? stepAlong(app, className, 'x', scrollX * scale, Math.max(maxScrollX, 0) * scale, ts, screen)
    : 0;
  const y = isPosition(scrollY, maxScrollY)
    ? stepAlong(app, className, 'y', scrollY * scale, Math.max(maxScrollY, 0) * scale, ts, screen)
    : 0;
  if (x === 0 && y === 0) return null;
  const move = measured(x, y);
  noteAdvance(app, className, ts, move);
  return move;
}

export const positions = {
  accepts: (record) => !hasDelta(record) && hasPosition(record),
  read: (record, className, app, screen) => readPositions(record, className, app, screen, 1),
};
