import { readLifetime } from './reports.js';

const KEY = 'lifetime';

/** A copy of Lifetime outside the database, to show while the database will not open. */
export function createLifetimeCopy(keyValues, database) {
  let saved;
  return {
    /** Rebuilds the copy from the tables. */
    refresh: () =>
      database.run(async (db) => {
        const lifetime = await readLifetime(db);
        const json = JSON.stringify(lifetime);
        if (json === saved) return;
        if (lifetime.firstTrackedDate === null) await keyValues.removeItem(KEY);
        else await keyValues.setItem(KEY, json);
        saved = json;
      }),
    read: async () => JSON.parse(await keyValues.getItem(KEY)),
  };
}
