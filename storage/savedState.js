/** Small JSON values kept beside the totals: catch-up's progress, used roasts, sent summaries. */

export async function readState(db, name) {
  const row = await db.getFirstAsync('SELECT json FROM memo WHERE name = ?', [name]);
  return row ? JSON.parse(row.json) : {};
}

export async function writeState(db, name, value) {
  await db.runAsync(
    `INSERT INTO memo (name, json) VALUES (?, ?)
     ON CONFLICT (name) DO UPDATE SET json = excluded.json WHERE json <> excluded.json`,
    [name, JSON.stringify(value)],
  );
}
