export const totalOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

export const averageOf = (rows, field) => (rows.length ? totalOf(rows, field) / rows.length : 0);

export const largestOf = (rows, field) => Math.max(0, ...rows.map((row) => row[field]));

export function addTo(sums, key, amount) {
  sums[key] = (sums[key] ?? 0) + amount;
}
