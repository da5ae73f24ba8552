import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

const RAW_EVENTS_KEPT_MS = 2 * millisecondsInDay;
/** Free pages are soon used again, so the file is rebuilt only when they are this many. */
const MAX_FREE_SHARE = 1 / 3;
const MAX_FREE_BYTES = 1024 * 1024;

/** Deletes raw events that are two days old, or stamped in the future. No total rests on them. */
export async function pruneRawEvents(db, now) {
  for (const table of ['scrollEvent', 'screenOnEvent']) {
    await db.runAsync(`DELETE FROM ${table} WHERE ts < ? OR ts > ?`, [
      now - RAW_EVENTS_KEPT_MS,
      now + millisecondsInMinute,
    ]);
  }
}

/** Gives pruned space back, and empties the log that may still hold pruned rows. */
export async function compact(db) {
  const { free, pages, bytes } = await db.getFirstAsync(
    `SELECT freelist_count AS free, page_count AS pages, page_size AS bytes
     FROM pragma_freelist_count, pragma_page_count, pragma_page_size`,
  );
  if (free > MAX_FREE_SHARE * pages && free * bytes > MAX_FREE_BYTES) await db.execAsync('VACUUM');
  await db.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}
