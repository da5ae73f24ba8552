const METRIC = [
  { unit: 'cm', mm: 10, decimals: 0 },
  { unit: 'm', mm: 1000, decimals: 1 },
  { unit: 'km', mm: 1_000_000, decimals: 2 },
];

const IMPERIAL = [
  { unit: 'in', mm: 25.4, decimals: 0 },
  { unit: 'ft', mm: 304.8, decimals: 1 },
  { unit: 'mi', mm: 1_609_344, decimals: 2 },
];

const roundTo = (mm, scale) =>
  Math.round((mm * 10 ** scale.decimals) / scale.mm) / 10 ** scale.decimals;

/**
 * The `unit` to show a distance in, and its size in `mm`. It is chosen after rounding, so 999.6 mm
 * is "1.0 m" and never "100 cm". Imperial units change at the same distances as metric ones.
 */
export function distanceScale(mm, units) {
  const size = roundTo(mm, METRIC[0]) < 100 ? 0 : roundTo(mm, METRIC[1]) < 1000 ? 1 : 2;
  return (units === 'imperial' ? IMPERIAL : METRIC)[size];
}

/** A distance as `{ value: '1.23', unit: 'km' }`. */
export function distanceQuantity(mm, units) {
  const scale = distanceScale(mm, units);
  return { value: roundTo(mm, scale).toFixed(scale.decimals), unit: scale.unit };
}

export function formatDistance(mm, units) {
  const { value, unit } = distanceQuantity(mm, units);
  return `${value} ${unit}`;
}
