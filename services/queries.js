import { DatabaseUnusable } from '../storage/database.js';
import * as reports from '../storage/reports.js';
import { readProgress } from './recording/catchUp.js';
import { roastForToday } from './notifications/roasts.js';

/** What the screens read. Dates are 'YYYY-MM-DD', and ranges include both ends. */
export function createQueries(deps, recorder) {
  const { database, lifetimeCopy, settingsStore } = deps;
  const query =
    (read) =>
    (...args) =>
      database.run((db) => read(db, ...args));

  return {
    days: query(reports.readDays),
    apps: query(reports.readApps),
    nightApps: query(reports.readNightApps),
    appDays: query(reports.readAppDays),
    skippedLines: query(async (db) => (await readProgress(db)).skippedLines),
    roast: query(async (db) => roastForToday(db, deps, await settingsStore.read())),
    appIcon: (packageName) => recorder.appIcon(packageName),

    lifetime: () =>
      database.run(reports.readLifetime).catch(async (error) => {
        const copy = error instanceof DatabaseUnusable && (await lifetimeCopy.read());
        if (!copy) throw error;
        return copy;
      }),

    /** Every app that is installed, was ever recorded or is excluded, by name. */
    async knownApps() {
      const { excludedPackages } = await settingsStore.read();
      // Apps can be excluded even while the history will not open.
      const recorded = await database.run(reports.readRecordedApps).catch(() => []);
      const labels = new Map([
        ...excludedPackages.map((name) => [name, name]),
        ...recorded.map((app) => [app.packageName, app.appLabel]),
        ...(await recorder.installedApps()).map((app) => [app.packageName, app.label]),
      ]);
      const { compare } = new Intl.Collator();
      return [...labels]
        .map(([packageName, appLabel]) => ({ packageName, appLabel }))
        .sort((a, b) => compare(a.appLabel, b.appLabel));
    },
  };
}
