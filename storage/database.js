import { Mutex } from 'async-mutex';
import { MIGRATIONS } from './migrations.js';

/** The database cannot be used. `problem` is 'newer-database' or 'damaged-database'. */
export class DatabaseUnusable extends Error {
  constructor(problem, cause) {
    super(
      problem === 'newer-database'
        ? 'Your history was saved by a newer version of this app. Update the app to open it.'
        : 'Your history could not be opened. It has been kept as it is.',
      { cause },
    );
    this.problem = problem;
  }
}

async function migrate(db) {
  const { user_version: version } = await db.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) throw new DatabaseUnusable('newer-database');
  // Journal files are deleted after a commit, so a commit has to survive a power cut.
  await db.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  for (let next = version; next < MIGRATIONS.length; next++) {
    await db.withTransactionAsync(() =>
      db.execAsync(`${MIGRATIONS[next]} PRAGMA user_version = ${next + 1}`),
    );
  }
}

/**
 * The one connection, opened on first use and lent to one piece of work at a time: expo-sqlite
 * would otherwise let other queries run inside an open transaction.
 */
export function createDatabase({ openDatabase, deleteDatabase }) {
  const queue = new Mutex();
  let connection = null;

  async function connect() {
    let db;
    try {
      db = await openDatabase();
      await migrate(db);
      return db;
    } catch (error) {
      await db?.closeAsync();
      throw error instanceof DatabaseUnusable
        ? error
        : new DatabaseUnusable('damaged-database', error);
    }
  }

  async function disconnect() {
    const db = connection;
    connection = null;
    await db?.closeAsync();
  }

  const run = (work) => queue.runExclusive(async () => work((connection ??= await connect())));

  return {
    run,
    transaction: (work) =>
      run(async (db) => {
        let result;
        await db.withTransactionAsync(async () => {
          result = await work(db);
        });
        return result;
      }),
    close: () => queue.runExclusive(disconnect),
    /** Deletes the file, which leaves no old rows in free pages and works on a damaged one too. */
    erase: () =>
      queue.runExclusive(async () => {
        await disconnect();
        await deleteDatabase();
      }),
  };
}
