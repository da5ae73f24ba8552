// Flutter: positions in logical pixels, with no class name.
import { estimated } from '../move.js';
import { hasDelta, hasIndex, hasPosition } from './fields.js';
import { stepByIndex } from './indices.js';
import { latestPositionView, readPositions } from './positions.js';

/** An endless list claims this range, and its position stops at the cap while its indices go on. */
const ENDLESS_RANGE = 100000;
const POSITION_CAP = 70000;

function endlessAxis(record) {
  if (record.maxScrollY === ENDLESS_RANGE) return 'y';
  return record.maxScrollX === ENDLESS_RANGE ? 'x' : null;
}

export const flutter = {
  accepts: (record, className) => className === null && !hasDelta(record) && hasPosition(record),

  read(record, className, app, screen) {
    const move = readPositions(record, className, app, screen, screen.pxPerDp);
    const axis = endlessAxis(record);
    if (axis === null || !hasIndex(record)) return move;

    const view = latestPositionView(app, className, axis);
    if (view === null) return move;
    if ((axis === 'y' ? record.scrollY : record.scrollX) !== POSITION_CAP) {
      view.rowPx = Math.max(view.position, 0) / (record.fromIndex + 0.5);
      return move;
    }
    const step = stepByIndex(record, className, app, screen, axis, view.rowPx);
    // On reaching the cap the position has the last word, and the index is only a baseline.
    return view.step === 0 ? estimated(axis, step) : move;
  },
};
