// Firefox, Compose columns and a browser's inner scrollers: true positions, and no deltas.
import { addView, latestView, moveToFront, nearestView } from '../memory.js';
import { measured } from '../move.js';
import { continuesWithNewRange, isBackAtTop, isZoom } from '../pages.js';
import { isSameGesture } from '../timing.js';
import { deltasCover, noteAdvance } from '../twins.js';
import { hasDelta, hasPosition, isPosition } from './fields.js';

const KIND = 'position';

export const latestPositionView = (app, className, axis) => latestView(app, KIND, className, axis);

export const hasRange = (app, className, axis, range) =>
  nearestView(app, KIND, className, axis, 0, range) !== null;

const isInReach = (view, seen, screen) => Math.abs(seen.position - view.position) <= screen.jumpPx;

function findView(app, seen, screen) {
  const { className, axis, ts, position, range } = seen;
  const latest = latestView(app, KIND, className, axis);
  if (latest === null) return null;
  const hasSameRange = latest.range === range;
  if (hasSameRange && isSameGesture(latest.ts, ts) && isInReach(latest, seen, screen))
    return latest;

  const screenPx = screen.size[axis];
  const known = nearestView(app, KIND, className, axis, position, range);
  if (known && isInReach(known, seen, screen) && !isBackAtTop(known, seen, screenPx)) return known;
  if (hasSameRange) return null;
  if (isZoom(latest, seen, screenPx)) {
    latest.position = position;
    return latest;
  }
  return continuesWithNewRange(latest, seen, screenPx) ? latest : null;
}

/** The signed step of whichever view was seen; 0 for a view's first position. */
function follow(app, seen, screen) {
  const view = findView(app, seen, screen);
  if (view === null) {
    addView(app, seen);
    return 0;
  }
  const isCovered = deltasCover(app, view.className, view.ts, seen.ts);
  moveToFront(app.views, view);
  view.step = seen.position - view.position;
  view.ts = seen.ts;
  view.position = seen.position;
  view.range = seen.range;
  view.crossRange = seen.crossRange;
  return isCovered ? 0 : view.step;
}

const sighting = (className, axis, ts, position, range, crossRange, scale) => ({
  kind: KIND,
  className,
  axis,
  ts,
  position: position * scale,
  range: range > 0 ? range * scale : 0,
  crossRange: crossRange > 0 ? crossRange : 0,
  step: 0,
});

/** @param scale Pixels per unit of position. */
export function readPositions(record, className, app, screen, scale) {
  const { ts, scrollX, scrollY, maxScrollX, maxScrollY } = record;
  const x = isPosition(scrollX, maxScrollX)
    ? follow(app, sighting(className, 'x', ts, scrollX, maxScrollX, maxScrollY, scale), screen)
    : 0;
  const y = isPosition(scrollY, maxScrollY)
    ? follow(app, sighting(className, 'y', ts, scrollY, maxScrollY, maxScrollX, scale), screen)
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
