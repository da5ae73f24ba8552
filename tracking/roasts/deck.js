import catalogue from './catalogue.json';

/*
 * The deck remembers which lines were used: `{ used: [id], lastId, onToday }`. Today and the
 * notifications draw from the same one.
 */

const MIN_ROASTED_MM = 10;
/** Today's line changes after this much more scrolling, or a tenth more if that is further. */
const HOLD_MM = 5000;

export const deservesRoast = (day, settings) =>
  settings.roastLevel !== 'off' && day.totalMm >= MIN_ROASTED_MM;

/** Picks a line not used since its tier was last exhausted, and never the one just seen. */
export function drawLine(deck, tier, level, random) {
  const ids = catalogue
    .filter((line) => line.tier === tier && line.level === level)
    .map((line) => line.id);
  let used = deck.used ?? [];
  if (ids.every((id) => used.includes(id))) used = used.filter((id) => !ids.includes(id));

  const unused = ids.filter((id) => !used.includes(id));
  const unseen = unused.filter((id) => id !== deck.lastId && id !== deck.onToday?.id);
  const choices = unseen.length > 0 ? unseen : unused;
  const id = choices[Math.floor(random() * choices.length)];
  return { ...deck, used: [...used, id], lastId: id };
}

/** The deck with a line in `onToday`: the same deck for as long as that line should hold still. */
export function holdLine(deck, { date, totalMm }, tier, level, random) {
  const held = deck.onToday;
  const holds =
    held?.date === date && held.tier === tier && held.level === level && totalMm < held.untilMm;
  if (holds) return deck;
  const next = drawLine(deck, tier, level, random);
  const untilMm = totalMm + Math.max(HOLD_MM, totalMm / 10);
  return { ...next, onToday: { id: next.lastId, date, tier, level, untilMm } };
}
