// ScrollView, RecyclerView, ViewPager, Chromium and React Native: exact steps in pixels.
import { lessAdvance, noteDelta } from '../duplicates.js';
import { hasDelta, hasIndex, hasZeroDelta, isLazyPosition } from './fields.js';

/** A smaller sideways step may be a ticker's, which says nothing about the pager behind it. */
const SWIPE_WIDTHS = 0.05;

/** A delta beside a lazy list's made-up position is in the same made-up units. */
const isLazyDelta = (record) =>
  record.className === 'android.view.View' &&
  (isLazyPosition(record.scrollY, record.maxScrollY) ||
    isLazyPosition(record.scrollX, record.maxScrollX));

export const deltas = {
  accepts(record) {
    if (!hasDelta(record)) return false;
    return hasZeroDelta(record) ? !hasIndex(record) : !isLazyDelta(record);
  },

  read({ ts, deltaX, deltaY }, className, app, screen) {
    if (deltaX === 0 && deltaY === 0) return null;
    noteDelta(app, className, ts, deltaY !== 0);
    if (deltaY !== 0 || Math.abs(deltaX) > SWIPE_WIDTHS * screen.size.x) app.swipedTs = ts;
    return lessAdvance(app, className, ts, deltaX, deltaY);
  },
};
