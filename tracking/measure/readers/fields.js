// Which fields of a scroll record are set. Android leaves unset ones at 0 or -1.

/** Android's fields are 32-bit integers; anything larger is damage. */
const MAX_INT = 2 ** 31;
/** A Compose lazy list that can scroll on claims to have this much left. */
const LAZY_HEADROOM = 100;

export const hasDelta = (record) => record.deltaX !== -1 || record.deltaY !== -1;

export const hasZeroDelta = (record) => record.deltaX === 0 && record.deltaY === 0;

export const hasIndex = (record) => record.fromIndex >= 0 && record.fromIndex <= MAX_INT;

export const isPosition = (position, range) =>
  (range > 0 || position > 0 || position < -1) &&
  position <= MAX_INT &&
  position >= -MAX_INT &&
  range <= MAX_INT;

export const hasPosition = (record) =>
  isPosition(record.scrollY, record.maxScrollY) || isPosition(record.scrollX, record.maxScrollX);

export const isLazyPosition = (position, range) =>
  range - position === LAZY_HEADROOM && position >= 0 && position <= MAX_INT;
