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

/** The distance that a metric odometer shows for `mm`. */
export function roundedMm(mm) {
  const scale = distanceScale(mm, 'metric');
  return Math.round(roundTo(mm, scale) * scale.mm);
}

/** A distance as `{ value: '1.23', unit: 'km' }`. One too small to show is '<1', and never '0'. */
export function distanceQuantity(mm, units) {
  const scale = distanceScale(mm, units);
  const rounded = roundTo(mm, scale);
  return {
    value: mm > 0 && rounded === 0 ? '<1' : rounded.toFixed(scale.decimals),
    unit: scale.unit,
  };
}

export function formatDistance(mm, units) {
  const { value, unit } = distanceQuantity(mm, units);
  return `${value} ${unit}`;
}
