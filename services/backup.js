import { backupText, parseBackup } from '../storage/backupFile.js';
import { addBackupRows, missingDays, readBackupRows } from '../storage/backupRows.js';
import { portableSettings } from '../storage/settings.js';
import { dateAt, wallTimeOn } from '../utils/dates.js';
import { isSameJson } from '../utils/json.js';
import { totalOf } from '../utils/totals.js';
import { applySettings } from './settingsChange.js';

/** The `name` and `text` of a file that holds the daily totals and settings. */
export async function makeBackup({ clock, database, settingsStore }) {
  const settings = portableSettings(await settingsStore.read());
  return {
    name: `scroll-distance-${dateAt(wallTimeOn(clock))}.json`,
    text: backupText({ settings, ...(await database.run(readBackupRows)) }),
  };
}

/** The settings that restoring would change. It never has an excluded app recorded again. */
function settingsPatch(own, backup) {
  const excluded = new Set([...own.excludedPackages, ...backup.settings.excludedPackages]);
  return Object.fromEntries(
    Object.entries({ ...backup.settings, excludedPackages: [...excluded] }).filter(
      ([name, value]) => !isSameJson(value, own[name]),
    ),
  );
}

/** Reads a file, and says what restoring it would do. */
export async function planRestore({ database, settingsStore }, file) {
  const backup = await parseBackup(file);
  const days = await database.run((db) => missingDays(db, backup));
  const dates = days.filter((day) => day.watched > 0).map((day) => day.date);
  dates.sort();
  return {
    backup,
    patch: settingsPatch(await settingsStore.read(), backup),
    dates,
    distanceMm: totalOf(days, 'distanceUm') / 1000,
  };
}

/** Adds the days and takes the settings, or does neither. */
export async function restore(deps, { backup, patch }) {
  const before = await deps.settingsStore.read();
  await applySettings(deps, patch);
  try {
    await deps.database.transaction((db) => addBackupRows(db, backup));
  } catch (error) {
    await applySettings(deps, before);
    throw error;
  }
}
