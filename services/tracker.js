import { Mutex } from 'async-mutex';
import { createDatabase } from '../storage/database.js';
import { createLifetimeCopy } from '../storage/lifetimeCopy.js';
import { changeSettings, createSettingsStore } from '../storage/settings.js';
import { lateNightWindow } from '../tracking/nights.js';
import { dateAt, dateOfDay, wallTimeOn } from '../utils/dates.js';
import { catchUp } from './recording/catchUp.js';
import { createQueries } from './queries.js';
import { createScrollSource } from './recording/scrollSource.js';
import {
  NOTIFYING,
  provisionalConfig,
  doBackgroundWork,
  withNotificationsRefused,
} from './backgroundWork.js';

/** A failure is shown once it has outlasted this many tries. */
const QUIET_FAILURES = 2;

/** The whole app below the screens, built from a platform's deps. */
export function createTracker(platform) {
  const { recorder, notifier, clock, keyValues } = platform;
  const source = createScrollSource(recorder);
  const database = createDatabase(platform);
  const settingsStore = createSettingsStore(keyValues);
  const lifetimeCopy = createLifetimeCopy(keyValues, database);
  const deps = { source, notifier, clock, database, settingsStore, lifetimeCopy };

  /** Work that catches up or changes settings takes turns. Queries slip in between its chunks. */
  const turns = new Mutex();
  let revision = null;
  let failures = 0;
  let problem = null;
  source.start();

  /** Runs work that is tried again by itself, so a failure is noted for the screen, not thrown. */
  async function attempt(work) {
    try {
      await work();
      [failures, problem] = [0, null];
    } catch (error) {
      failures += 1;
      problem = error.problem ?? (failures > QUIET_FAILURES ? 'saving' : null);
    }
  }

  const tryBackgroundWork = (options = { mayRoast: false }) =>
    attempt(() => doBackgroundWork(deps, options));

  async function refresh() {
    const position = await catchUp(deps, await settingsStore.read());
    const reached = position ? `${position.file}:${position.offset}` : null;
    if (reached === revision) return;
    revision = reached;
    await lifetimeCopy.refresh();
  }

  async function tick() {
    await turns.runExclusive(() => attempt(refresh));
    const lateNight = lateNightWindow(await settingsStore.read());
    const wall = wallTimeOn(clock);
    return {
      revision,
      problem,
      today: dateAt(wall),
      night: dateOfDay(lateNight.nightAt(wall)),
      isLate: lateNight.contains(wall),
      ...(await source.status()),
    };
  }

  async function applySettings(patch, refused) {
    const before = await settingsStore.read();
    let after = changeSettings(before, patch);
    if (refused) after = withNotificationsRefused(after);

    if (after.lateStart !== before.lateStart || after.lateEnd !== before.lateEnd) {
      // Records that are still waiting belong to the old window.
      await catchUp(deps, before);
    }
    try {
      await source.configure(provisionalConfig(after, clock));
      await settingsStore.write(after);
    } catch (error) {
      // The recorder obeys orders even if it cannot save them, and must match what Settings shows.
      await source.configure(provisionalConfig(before, clock));
      throw error;
    }
    if (after.roastLevel === 'off') await notifier.cancel('roast');
    await tryBackgroundWork();
    return settingsStore.read();
  }

  async function eraseEverything() {
    // The journal goes first. Were the database to go first, a crash would bring its records back.
    await source.wipe();
    await database.erase();
    await lifetimeCopy.refresh();
    await Promise.all(['midnight', 'morning', 'roast'].map(notifier.cancel));
    await tryBackgroundWork();
  }

  return {
    ...createQueries(deps, recorder),
    /** The foreground's 5 s refresh. Its result is deep-equal to the last if nothing has changed. */
    tick,
    /** For when the app comes to the front. */
    resume: () => turns.runExclusive(tryBackgroundWork),
    /** For when the recorder or the system wakes JavaScript. */
    runInBackground: () => turns.runExclusive(() => tryBackgroundWork({ mayRoast: true })),

    settings: settingsStore.read,
    async saveSettings(patch) {
      const asks = NOTIFYING.some((name) => patch[name]);
      const refused = asks && (await notifier.requestPermission()) !== 'granted';
      return turns.runExclusive(() => applySettings(patch, refused));
    },
    deleteAllData: () => turns.runExclusive(eraseEverything),

    openAccessibilitySettings: () => recorder.openAccessibilitySettings(),
    openNotificationSettings: () => recorder.openNotificationSettings(),
    close() {
      source.stop();
      return turns.runExclusive(database.close);
    },
  };
}
