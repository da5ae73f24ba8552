import { describeScreen } from './screen.js';

const MAX_VIEWS = 64;

/** Turns scroll records into distance. `saved` is what an earlier `save()` returned. */
export function createMeter(saved) {
  const state = saved ?? { display: null, views: [] };
  let screen = state.display && describeScreen(state.display);

  function event({ ts, packageName }, x, y, estimated) {
    if (x + y === 0 || Math.hypot(x, y) > screen.jumpPx) return null;
    return {
      type: 'scroll',
      ts,
      packageName,
      deltaPx: Math.max(1, Math.round(x + y)),
      axis: x > y ? 'x' : 'y',
      distanceMm: x * screen.mmPerPxX + y * screen.mmPerPxY,
      estimated,
    };
  }

  function findView(packageName, kind) {
    return state.views.find((view) => view.packageName === packageName && view.kind === kind);
  }

  function moveView(packageName, kind, position) {
    const view = findView(packageName, kind);
    if (!view) {
      state.views = [{ packageName, kind, position }, ...state.views].slice(0, MAX_VIEWS);
      return 0;
    }
    const step = Math.abs(position - view.position);
    view.position = position;
    return step;
  }

  return {
    setDisplay({ xdpi, ydpi, densityDpi, width, height }) {
      state.display = { xdpi, ydpi, densityDpi, width, height };
      screen = describeScreen(state.display);
    },
    restart() {
      state.views = [];
    },
    measure(record) {
      const { packageName: name, deltaX, deltaY } = record;
      if (deltaX !== -1 || deltaY !== -1) {
        moveView(name, 'delta', 0);
        return event(record, Math.abs(deltaX), Math.abs(deltaY), false);
      }
      if (findView(name, 'delta')) return null;
      if (record.maxScrollY > 0)
        return event(record, 0, moveView(name, 'y', record.scrollY), false);
      if (record.maxScrollX > 0)
        return event(record, moveView(name, 'x', record.scrollX), 0, false);
      if (findView(name, 'x') || findView(name, 'y')) return null;
      return event(record, 0, screen.height / 2, true);
    },
    save: () => JSON.parse(JSON.stringify(state)),
  };
}
