import { pruneRawEvents } from '../storage/changes.js';
import { catchUp } from './recording/catchUp.js';
import { sendDueRoast, wantsLiveRoasts } from './notifications/roasts.js';
import { sendDueSummaries, nextSummaryAt } from './notifications/summaries.js';

const RETRY_MS = 60_000;

/** The settings that need permission to post notifications. */
export const NOTIFYING = ['midnightSummary', 'morningReport', 'liveRoasts'];

export const withNotificationsRefused = (settings) => ({
  ...settings,
  ...Object.fromEntries(NOTIFYING.map((name) => [name, false])),
  notificationsRefused: true,
});

/** Orders for the recorder that need no database, and that have it wake us soon for better ones. */
export function provisionalConfig(settings, clock) {
  const now = clock.now();
  const summaryAt = nextSummaryAt(settings, clock, now);
  return {
    excludedPackages: settings.excludedPackages,
    summaryAt,
    recheckAt: summaryAt === null ? null : now + RETRY_MS,
    scrollWakeAfter: wantsLiveRoasts(settings) ? now : null,
  };
}

/** The settings, brought into line with a notification permission withdrawn or given since. */
async function followPermission({ notifier, settingsStore }) {
  const settings = await settingsStore.read();
  const granted = (await notifier.permission()) === 'granted';
  if (!granted && NOTIFYING.some((name) => settings[name])) {
    await settingsStore.write(withNotificationsRefused(settings));
  } else if (granted && settings.notificationsRefused) {
    await settingsStore.write({ ...settings, notificationsRefused: false });
  }
  return settingsStore.read();
}

/**
 * Everything that must also happen with the app closed: catch up, prune, send what is due, and
 * tell the recorder when to wake us next. Only a run that succeeds gives new times, which is how
 * the recorder knows to try again.
 */
export async function doBackgroundWork(deps, { mayRoast }) {
  const { clock, database, lifetimeCopy, source } = deps;
  const settings = await followPermission(deps);
  // Read before catching up, so that a summary is never due for a time that the totals lack.
  const now = clock.now();
  await catchUp(deps, settings);

  const times = await database.run(async (db) => {
    await pruneRawEvents(db, now);
    return {
      summaryAt: nextSummaryAt(settings, clock, now),
      recheckAt: await sendDueSummaries(db, deps, settings, now),
      scrollWakeAfter: await sendDueRoast(db, deps, settings, mayRoast),
    };
  });
  await source.configure({ excludedPackages: settings.excludedPackages, ...times });
  await lifetimeCopy.refresh();
}
