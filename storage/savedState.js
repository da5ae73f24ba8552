/**
 * A small JSON value kept beside the totals, in the `memo` table. What is read always has every
 * field of `defaults`. When a field changes its meaning, add a function to `upgrades`: entry N
 * takes the value from version N + 1 to the next.
 */
export function defineState(name, { defaults, upgrades = [] }) {
  return {
    async read(db) {
      const row = await db.getFirstAsync('SELECT json FROM memo WHERE name = ?', [name]);
      if (!row) return { ...defaults };
      const { version = 1, ...saved } = JSON.parse(row.json);
      const current = upgrades.slice(version - 1).reduce((value, upgrade) => upgrade(value), saved);
      return { ...defaults, ...current };
    },
    async write(db, value) {
      await db.runAsync(
        `INSERT INTO memo (name, json) VALUES (?, ?)
         ON CONFLICT (name) DO UPDATE SET json = excluded.json WHERE json <> excluded.json`,
        [name, JSON.stringify({ ...value, version: upgrades.length + 1 })],
      );
    },
  };
}
