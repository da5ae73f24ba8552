import { APP_AMOUNTS, DAY_AMOUNTS } from '../tracking/rollup/amounts.js';
import { bulkInsert } from './bulkInsert.js';
import { recountLifetime } from './changes.js';
import { isDamage } from './errors.js';
import { migrate, MIGRATIONS, versionOf } from './migrations.js';
import { progress } from './progress.js';

const ROWS_PER_READ = 2048;

const nullIfDamaged = (error) => (isDamage(error) ? null : Promise.reject(error));

/** Copies rows from one end of a table up to its first damaged page. True if it met none. */
async function copyRows(from, to, { table, columns, key }, order) {
  const insert = bulkInsert(table, columns, 'NOTHING');
  const keys = key.map((name, index) => `${name} AS key${index}`);
  const past = `WHERE (${key}) ${order === 'ASC' ? '>' : '<'} (${key.map(() => '?')})`;
  let last = [];
  for (let count = ROWS_PER_READ; count > 0;) {
    const sql = `SELECT ${columns}, ${keys} FROM ${table} ${last.length > 0 ? past : ''}
      ORDER BY ${key.map((name) => `${name} ${order}`)} LIMIT ${count}`;
    const rows = await from.getAllAsync(sql, last).catch(nullIfDamaged);
    if (rows === null) {
      count >>= 1;
      continue;
    }
    await insert(
      to,
      rows.map((row) => columns.map((name) => row[name])),
    );
    if (rows.length < count) return true;
    last = key.map((_, index) => rows.at(-1)[`key${index}`]);
  }
  return false;
}

async function copyTable(from, to, table) {
  const info = await to.getAllAsync('SELECT name, pk FROM pragma_table_info(?) ORDER BY pk', [
    table,
  ]);
  const primary = info.filter(({ pk }) => pk > 0).map(({ name }) => name);
  const shape = {
    table,
    columns: info.map(({ name }) => name),
    key: primary.length > 0 ? primary : ['rowid'],
  };
  if (await copyRows(from, to, shape, 'ASC')) return true;
  await copyRows(from, to, shape, 'DESC');
  return false;
}

const OWN_AMOUNTS = DAY_AMOUNTS.filter((amount) => !APP_AMOUNTS.includes(amount));

/** Each day's total is also the sum of its apps', and an app that lost its name keeps its figures. */
const REBUILD = `
  INSERT OR IGNORE INTO dayStat (date, ${APP_AMOUNTS}, ${OWN_AMOUNTS})
  SELECT date, ${APP_AMOUNTS.map((amount) => `sum(${amount})`)},
    ${OWN_AMOUNTS.map((amount) => (amount === 'watched' ? 'sum(distanceUm) > 0' : 0))}
  FROM dailyAppTotal GROUP BY date;
  INSERT OR IGNORE INTO app (id, packageName, appLabel)
  SELECT appId, 'unknown.' || appId, 'Unknown app ' || appId
  FROM (SELECT appId FROM dailyAppTotal UNION SELECT appId FROM scrollSession
    UNION SELECT appId FROM typingBurst UNION SELECT appId FROM scrollEvent)`;

/** Without the checkpoint, the newest rows tell which records have been counted. */
async function rebuildProgress(db) {
  const latest = (table, column) => `(SELECT ${column} FROM ${table} ORDER BY rowid DESC LIMIT 1)`;
  const { session, burst, ...times } = await db.getFirstAsync(
    `SELECT ${latest('scrollSession', 'id')} AS session, ${latest('typingBurst', 'id')} AS burst,
       ${latest('scrollSession', 'endTs')} AS scrolled, ${latest('typingBurst', 'endTs')} AS typed,
       ${latest('scrollEvent', 'ts')} AS moved, ${latest('screenOnEvent', 'ts')} AS lit`,
  );
  await progress.write(db, {
    rollup: { sessions: { nextId: session + 1 }, bursts: { nextId: burst + 1 } },
    countedUntil: Math.max(...Object.values(times)),
  });
}

/**
 * Copies what can be read of a damaged database into an empty one, and rebuilds what follows from
 * it. Returns the names of the tables that could not be read whole.
 */
export async function rescue(from, to) {
  await migrate(to, (await versionOf(from).catch(nullIfDamaged)) || MIGRATIONS.length);
  const lostTables = [];
  for (const { name } of await to.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    if (!(await copyTable(from, to, name))) lostTables.push(name);
  }
  await migrate(to);
  await to.execAsync(REBUILD);
  await recountLifetime(to);
  if (!(await progress.read(to)).checkpoint) await rebuildProgress(to);
  return lostTables;
}
