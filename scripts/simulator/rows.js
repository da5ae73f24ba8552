/** Row heights in dp. Each list draws one height from a uniform range, or one per row if mixed. */
export const ROWS = {
  short: { lowDp: 56, highDp: 96 },
  tall: { lowDp: 380, highDp: 560 },
  mixed: { lowDp: 120, highDp: 560, isMixed: true },
};

/** Returns `rowAt(px)`: the row at that distance from the top, and how far into it that is. */
export function layOutRows({ lowDp, highDp, isMixed, headerDp }, pxPerDp, random) {
  const draw = () => Math.round(random.between(lowDp, highDp) * pxPerDp);
  const uniformPx = draw();
  const tops = headerDp ? [0, Math.round(headerDp * pxPerDp)] : [0];
  let row = 0;
  return function rowAt(px) {
    while (tops.at(-1) <= px) tops.push(tops.at(-1) + (isMixed ? draw() : uniformPx));
    while (tops[row + 1] <= px) row += 1;
    while (tops[row] > px) row -= 1;
    return { row, offset: px - tops[row] };
  };
}
