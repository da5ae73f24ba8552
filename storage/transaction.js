/**
 * expo-sqlite's own helper reports a failed ROLLBACK in place of the error that called for it, and
 * on a full disk SQLite has already rolled back.
 */
export async function inTransaction(db, work) {
  try {
    await db.execAsync('BEGIN');
    const result = await work(db);
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
