import { rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';

/** The phone binds whole numbers as integers; better-sqlite3 does so only for a BigInt. */
const bound = (params = []) =>
  params.map((value) => (Number.isInteger(value) ? BigInt(value) : value));

function connect(path) {
  const sqlite = new Sqlite(path);
  const db = {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, params) => sqlite.prepare(sql).run(bound(params)),
    getAllAsync: async (sql, params) => sqlite.prepare(sql).all(bound(params)),
    getFirstAsync: async (sql, params) => sqlite.prepare(sql).get(bound(params)) ?? null,
    closeAsync: async () => void sqlite.close(),
    async withTransactionAsync(task) {
      try {
        await db.execAsync('BEGIN');
        await task();
        await db.execAsync('COMMIT');
      } catch (error) {
        await db.execAsync('ROLLBACK');
        throw error;
      }
    },
  };
  return db;
}

/** A real SQLite file behind the part of expo-sqlite's API that the app uses. */
export const sqliteFile = (path) => ({
  openDatabase: async () => connect(path),
  deleteDatabase: async () => rmSync(path, { force: true }),
});
