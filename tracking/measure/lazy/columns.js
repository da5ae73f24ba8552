// Tells a lazy grid from a list: its index moves by its column count, however slowly it scrolls.
import { ITEM_UNITS } from './rows.js';

const MAX_COLUMNS = 8;
const SIGHTINGS = 2;

export const newColumnWatch = () => ({ before: 1, last: 1, candidate: 1, sightings: 0 });

/** Takes each step of a list, and returns the column count as now believed. */
export function watchColumns(watch, from, to) {
  const items = Math.abs(Math.floor(to / ITEM_UNITS) - Math.floor(from / ITEM_UNITS));
  const { before, last } = watch;
  watch.before = last;
  watch.last = items;
  if (items % watch.candidate !== 0) {
    watch.candidate = 1;
    watch.sightings = 0;
  }
  // A change of index between two steps without one is a single row going by.
  if (before === 0 && items === 0 && last > 1 && last <= MAX_COLUMNS) {
    if (watch.candidate === 1) watch.candidate = last;
    if (watch.candidate === last) watch.sightings = Math.min(watch.sightings + 1, SIGHTINGS);
  }
  return watch.sightings === SIGHTINGS ? watch.candidate : 1;
}

/** The position that a grid would report if each of its rows were one item. */
export function asListPosition(position, columns) {
  if (columns === 1) return position;
  return Math.floor(position / (ITEM_UNITS * columns)) * ITEM_UNITS + (position % ITEM_UNITS);
}
