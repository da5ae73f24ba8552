// A full-screen pager that gives zero deltas: it shows one item at rest, and two in mid-swipe.
import { clamp } from './screen.js';

/** Null for a list, which shows more than two items. */
export const newPager = (fromIndex, lastIndex) =>
  lastIndex === null || lastIndex - fromIndex > 1
    ? null
    : { page: fromIndex, hasRested: lastIndex === fromIndex };

/**
 * The signed pages that `view` has turned, or null if it is not known to be a pager. A page is
 * turned once it is out of sight, so a swipe that springs back is none.
 */
export function turnPages(view, fromIndex, lastIndex) {
  const seen = newPager(fromIndex, lastIndex);
  if (seen === null) view.pager = null;
  const { pager } = view;
  if (!pager) return null;
  const turned = clamp(pager.page, fromIndex, lastIndex) - pager.page;
  pager.page += turned;
  pager.hasRested ||= seen.hasRested;
  if (!pager.hasRested) return null;
  return Math.abs(turned) === 1 ? turned : 0;
}
