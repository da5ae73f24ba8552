import { isAutoSlide } from './carousel.js';
import { clipName, forgetViews, recallApp } from './memory.js';
import { readMove } from './readers/index.js';
import { changesLayout, describeScreen } from './screen.js';
import { isEcho } from './duplicates.js';

/** Raise this when the saved shape changes: an older state then costs only its baselines. */
const STATE_VERSION = 1;

const copy = (value) => JSON.parse(JSON.stringify(value));

function openState(saved) {
  if (saved?.version === STATE_VERSION) return copy(saved);
  return { version: STATE_VERSION, display: saved?.display ?? null, apps: [] };
}

/**
 * Turns scroll records into distance.
 *
 * @param saved What an earlier `save()` returned, or undefined to start afresh.
 */
export function createMeter(saved) {
  const state = openState(saved);
  let screen = state.display && describeScreen(state.display);
  let lastPackage = null;
  let app = null;

  function setDisplay({ xdpi, ydpi, densityDpi, width, height }) {
    const display = { xdpi, ydpi, densityDpi, width, height };
    if (state.display && changesLayout(state.display, display)) forgetViews(state.apps);
    state.display = display;
    screen = describeScreen(display);
  }

  /** Returns the measured event, or null when the record counts nothing. */
  function measure(record) {
    const { ts, packageName } = record;
    if (packageName !== lastPackage) {
      lastPackage = packageName;
      app = recallApp(state.apps, packageName);
    }
    const className = clipName(record.className);
    const move = readMove(record, className, app, screen);
    if (move === null) return null;

    let { x, y } = move;
    const { jumpPx, mmPerPxX, mmPerPxY } = screen;
    if (x < 0) x = -x;
    if (y < 0) y = -y;
    if (x + y < 0.5 || x * x + y * y > jumpPx * jumpPx) return null;
    if (isEcho(app, className, ts, move)) return null;
    if (x > y && isAutoSlide(app, className, ts, move.x)) return null;
    return {
      type: 'scroll',
      ts,
      packageName,
      deltaPx: (x + y + 0.5) | 0,
      axis: x > y ? 'x' : 'y',
      distanceMm: x * mmPerPxX + y * mmPerPxY,
      estimated: move.estimated,
    };
  }

  return { setDisplay, measure, restart: () => forgetViews(state.apps), save: () => copy(state) };
}
