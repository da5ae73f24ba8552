import { Mutex } from 'async-mutex';
import { DatabaseUnusable, isDamage, problemOf } from './errors.js';
import { noteLoss } from './loss.js';
import { migrate, MIGRATIONS, versionOf } from './migrations.js';
import { rescue } from './rescue.js';
import { inTransaction } from './transaction.js';

/** Each rescue makes a file of the next generation, and this key says which one is in use. */
const GENERATION = 'databaseGeneration';

/**
 * Journal files are deleted after a commit, so a commit has to survive a power cut. Pruned rows are
 * overwritten, and Android gives SQLite no folder for temporary files.
 */
const PRAGMAS = `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY`;

async function prepare(db) {
  const version = await versionOf(db);
  if (version > MIGRATIONS.length) throw new DatabaseUnusable('newer-database');
  await db.execAsync(PRAGMAS);
  if (version < MIGRATIONS.length) await inTransaction(db, migrate);
}

/**
 * The one connection, opened on first use and lent to one piece of work at a time: expo-sqlite
 * would otherwise let other queries run inside an open transaction. Work that meets corruption is
 * run again on a rescued copy.
 */
export function createDatabase({ openDatabase, deleteDatabase, keyValues }) {
  const queue = new Mutex();
  let connection = null;

  const generation = async () => Number(await keyValues.getItem(GENERATION)) || 0;

  async function connect() {
    let db;
    try {
      db = await openDatabase(await generation());
      await prepare(db);
      return db;
    } catch (error) {
      await db?.closeAsync();
      throw new DatabaseUnusable(problemOf(error) ?? 'unreadable-database', error);
    }
  }

  async function disconnect() {
    const db = connection;
    connection = null;
    await db?.closeAsync();
  }

  async function withFile(number, work) {
    const db = await openDatabase(number);
    try {
      return await work(db);
    } finally {
      await db.closeAsync();
    }
  }

  /** The damaged file stays in use until its copy is whole. */
  async function replaceDamagedFile() {
    const damaged = await generation();
    await disconnect();
    await deleteDatabase(damaged + 1);
    const lostTables = await withFile(damaged, (from) =>
      withFile(damaged + 1, async (to) => {
        await to.execAsync(PRAGMAS);
        return inTransaction(to, () => rescue(from, to));
      }),
    );
    await noteLoss(keyValues, { lostTables });
    await keyValues.setItem(GENERATION, String(damaged + 1));
  }

  const lend = async (work) => work((connection ??= await connect()));

  const run = (work) =>
    queue.runExclusive(() =>
      lend(work).catch(async (error) => {
        if (!isDamage(error)) throw error;
        await replaceDamagedFile().catch((cause) => {
          throw new DatabaseUnusable(problemOf(cause) ?? 'damaged-database', cause);
        });
        return lend(work);
      }),
    );

  return {
    run,
    transaction: (work) => run((db) => inTransaction(db, work)),
    close: () => queue.runExclusive(disconnect),
    /** Deletes every file, which leaves no old rows in free pages. The one in use goes last. */
    erase: () =>
      queue.runExclusive(async () => {
        const inUse = await generation();
        await disconnect();
        await deleteDatabase(inUse + 1);
        for (let number = 0; number <= inUse; number++) await deleteDatabase(number);
        // Either generation is empty by now, so it does not matter if this fails.
        await keyValues.removeItem(GENERATION).catch(() => {});
      }),
  };
}
