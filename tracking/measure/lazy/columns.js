// Tells a lazy grid from a list. A grid's index moves by its column count, so the leap at each
// boundary is columns × 500 - h, and all its rows are alike.
import { ITEM_UNITS, itemAt } from './units.js';

const MAX_COLUMNS = 8;
/** How far two measurements of one leap may differ. */
const LEAP_TOLERANCE = 50;

export const newColumnWatch = () => ({ columns: 1, leap: null, item: 0, reach: 0, sightings: 0 });

/** The fewest columns that make a row tall enough for the offsets seen since the last boundary. */
const fewestColumns = (leap, reach) =>
  Math.ceil((leap + Math.max(reach - LEAP_TOLERANCE, 1)) / ITEM_UNITS);

export function noteReach(watch, position) {
  const offset = position % ITEM_UNITS;
  if (offset > watch.reach) watch.reach = offset;
}

/** Takes each boundary that was found, and revises `watch.columns`. */
export function watchColumns(watch, { leap, item }) {
  const itemsApart = item - watch.item;
  const columns = fewestColumns(leap, watch.reach);
  const isAlike = watch.leap !== null && Math.abs(leap - watch.leap) <= LEAP_TOLERANCE;
  if (isAlike && columns > 1 && columns <= MAX_COLUMNS && itemsApart % columns === 0) {
    // No row of a list leaps by a whole item; a smaller leap has to repeat before it is believed.
    watch.sightings = Math.min(watch.sightings + (leap >= ITEM_UNITS ? 2 : 1), 2);
    if (watch.sightings === 2 && (columns > watch.columns || itemsApart % watch.columns !== 0)) {
      watch.columns = columns;
    }
  } else if (itemsApart % watch.columns !== 0 || watch.columns === 1) {
    watch.sightings = Math.max(watch.sightings - 1, 0);
    if (watch.sightings === 0) watch.columns = 1;
  }
  watch.leap = leap;
  watch.item = item;
  watch.reach = 0;
}

/** The position that a grid would report if each of its rows were one item. */
export function asListPosition(position, { columns, item }) {
  if (columns === 1) return position;
  // A header that spans the grid shifts the index at which its rows begin.
  const shift = (columns - (item % columns)) % columns;
  const row = Math.floor((itemAt(position) + shift) / columns);
  return position - (row * (columns - 1) - shift) * ITEM_UNITS;
}
