/** Splits a duration into at most two figures: 45 s, 4 min 20 s, 37 min, 2 h 5 min. */
export function durationQuantities(seconds) {
  const whole = Math.round(seconds);
  if (whole < 60) return [{ value: String(whole), unit: 's' }];
  if (whole < 600) return pair(whole, 'min', 's');
  const minutes = Math.round(whole / 60);
  return minutes < 60 ? [{ value: String(minutes), unit: 'min' }] : pair(minutes, 'h', 'min');
}

export function formatDuration(seconds) {
  return durationQuantities(seconds)
    .map(({ value, unit }) => `${value} ${unit}`)
    .join(' ');
}

function pair(sixtieths, large, small) {
  const quantities = [{ value: String(Math.floor(sixtieths / 60)), unit: large }];
  return sixtieths % 60
    ? [...quantities, { value: String(sixtieths % 60), unit: small }]
    : quantities;
}
