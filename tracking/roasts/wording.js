import { formatDistance } from '../../utils/distance.js';
import catalogue from './catalogue.json';
import { landmarkBelow } from './landmarks.js';

const MAX_LABEL_LENGTH = 24;

/** An app's label, cut short enough to leave room for the rest of a notification. */
export function shortLabel(label) {
  const letters = [...label];
  return letters.length > MAX_LABEL_LENGTH
    ? `${letters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
    : label;
}

/** A line's text, with its blanks filled in from the day that it is about. */
export function lineText(id, { totalMm, topApp }, units) {
  const blanks = {
    distance: formatDistance(totalMm, units),
    app: shortLabel(topApp),
    landmark: landmarkBelow(totalMm),
  };
  const { text } = catalogue.find((line) => line.id === id);
  return text.replace(/\{(\w+)\}/g, (_, name) => blanks[name]);
}
