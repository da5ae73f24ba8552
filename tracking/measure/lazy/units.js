/** What one item adds to a lazy list's position, whatever its real size. */
export const ITEM_UNITS = 500;

/** The first visible item, if rows are shorter than an item's units; else it or a later one. */
export const itemAt = (position) => (position / ITEM_UNITS) | 0;
