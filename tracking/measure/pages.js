// Records name no view, so whether a position belongs to a known page is told from how it follows
// on. `view` is the page as last seen, `seen` the new sighting, `screenPx` the screen's length.
import { isSameGesture } from './timing.js';

/** In screens: a step that needs no explanation, and how near its end a page loads more. */
const SMALL_STEP = 0.25;
const LOADING_ZONE = 3;
/** In screens: from here on, a zoom moves the position by an amount that scrolling rarely matches. */
const FAR_DOWN = 3;

/** A zoom scales the whole page, and with it the position, about some point on the screen. */
export function isZoom(view, seen, screenPx) {
  const step = seen.position - view.position;
  const scaled = view.range > 0 ? view.position * (seen.range / view.range - 1) : 0;
  if (Math.abs(step - scaled) <= 0.02 * Math.abs(scaled) + 1) return true;

  const growth = (seen.range - view.range) / (view.range + screenPx);
  const expected = (view.position + screenPx / 2) * growth;
  const slack = (screenPx / 2) * Math.abs(growth) + 0.05 * Math.abs(expected);
  const isTelling = seen.crossRange !== view.crossRange || view.position >= FAR_DOWN * screenPx;
  return isTelling && Math.abs(step - expected) <= slack;
}

/** Whether a sighting with a new range is the same page, grown or shrunk, and not another one. */
export function continuesWithNewRange(view, seen, screenPx) {
  const step = seen.position - view.position;
  const isMoving = isSameGesture(view.ts, seen.ts);
  const usual = Math.max(2 * Math.abs(view.step), SMALL_STEP * screenPx);
  if (isMoving && Math.abs(step) <= usual) return true;
  if (seen.range < view.range || step < 0) return false;
  const wasNearEnd = view.range - view.position <= LOADING_ZONE * screenPx;
  return step <= screenPx * (isMoving || wasNearEnd ? 1 : SMALL_STEP);
}

/** A page that turns up at its top, after a pause and from far below, was opened, not scrolled. */
export const isBackAtTop = (view, seen, screenPx) =>
  !isSameGesture(view.ts, seen.ts) &&
  seen.position < SMALL_STEP * screenPx &&
  view.position - seen.position > screenPx;
