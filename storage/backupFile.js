import * as v from 'valibot';
import { APP_AMOUNTS, DAY_AMOUNTS } from '../tracking/rollup/amounts.js';
import { isDate } from '../utils/dates.js';
import { portableSettings, timeOfDay } from './settings.js';

/**
 * @typedef {object} Backup The daily totals and settings, as a file holds them.
 * @property {object} settings
 * @property {{ packageName: string, appLabel: string | null }[]} apps
 * @property {object[]} days Each has a `dayStat` row's columns, and `apps`: for each app that day,
 *   its `packageName` and amounts.
 */

const FORMAT = 'scroll-distance-history';
const VERSION = 1;
/** Room for 20 apps a day for 16 years. */
const MAX_BACKUP_MB = 20;

/** Ten thousand kilometres in micrometres: more than any day, and no sum overflows. */
const amount = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(1e13));
const amounts = (names) => Object.fromEntries(names.map((name) => [name, v.optional(amount, 0)]));
const name = v.pipe(v.string(), v.nonEmpty(), v.maxLength(4096));
const uniqueBy = (field) =>
  v.check((rows) => new Set(rows.map((row) => row[field])).size === rows.length);
const listOf = (key, entries) => v.pipe(v.array(v.object(entries)), uniqueBy(key));

const CONTENTS = v.object({
  settings: v.pipe(v.looseObject({}), v.transform(portableSettings)),
  apps: listOf('packageName', { packageName: name, appLabel: v.nullable(v.string()) }),
  days: listOf('date', {
    date: v.pipe(v.string(), v.check(isDate)),
    wakeTs: v.nullable(v.pipe(v.number(), v.finite())),
    wakeTime: v.nullable(timeOfDay),
    ...amounts(DAY_AMOUNTS),
    apps: listOf('packageName', { packageName: name, ...amounts(APP_AMOUNTS) }),
  }),
});

/** @param {Backup} backup */
export const backupText = (backup) =>
  `${JSON.stringify({ format: FORMAT, version: VERSION, ...backup })}\n`;

/**
 * Throws a message fit to show if the file is not one of ours, whole.
 *
 * @param {{ size: number, text: () => Promise<string> }} file
 * @returns {Promise<Backup>}
 */
export async function parseBackup(file) {
  if (file.size > MAX_BACKUP_MB * 1e6) {
    throw new Error(`That file is over ${MAX_BACKUP_MB} MB, so it is not a saved history.`);
  }
  // Trimming also takes off a byte-order mark.
  const text = (await file.text()).trim();
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  const isOurs = json.success ? json.output?.format === FORMAT : text.includes(`"${FORMAT}"`);
  if (!isOurs) throw new Error('That file was not saved by Scroll Distance.');
  if (json.output.version > VERSION) {
    throw new Error('That file is from a newer version. Update the app, then try again.');
  }
  const contents = v.safeParse(CONTENTS, json.output, { abortEarly: true });
  if (!contents.success) throw new Error('That file is cut short or damaged.');
  return contents.output;
}
