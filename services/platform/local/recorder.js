import { createLocalJournal } from './journal.js';
import { OWN_PACKAGE } from '../../recording/ownPackage.js';

/** At 254 dpi, ten pixels are one millimetre. */
const DISPLAY = { xdpi: 254, ydpi: 254, densityDpi: 280, width: 1000, height: 2000 };

/**
 * Stands in for the native module in the browser and in tests. Whatever it is given to `record`
 * goes through the same journal reading and measuring as on a phone. `storage` holds, as strings,
 * what the phone keeps in files.
 */
export function createLocalRecorder(clock, storage = {}) {
  const { append, ...journal } = createLocalJournal(storage, clock);
  const apps = new Map();
  const settingsListeners = new Set();
  let config = JSON.parse(storage.orders ?? '{ "excludedPackages": [] }');
  let display = DISPLAY;
  let runTask = async () => {};
  let cancelAlarm;

  const service = () => storage.service ?? 'off';
  const openSettings = async (page) => settingsListeners.forEach((listener) => listener(page));

  /** Resolves once any wake that the record caused is over. */
  async function record({ ts = clock.now(), ...fields }) {
    const { type, packageName } = fields;
    if (service() !== 'running') return;
    if (packageName === OWN_PACKAGE || config.excludedPackages.includes(packageName)) return;
    append({ ts, ...fields }, { utcOffsetMinutes: clock.utcOffsetMinutes(ts), ...display });

    if (type === 'scroll' && ts >= (config.scrollWakeAfter ?? Infinity)) {
      config.scrollWakeAfter = null;
      await runTask();
    }
  }

  return {
    ...journal,
    status: async () => ({ service: service(), paused: false }),
    async configure(next) {
      storage.orders = JSON.stringify(next);
      config = { ...next };
      cancelAlarm?.();
      const time = Math.min(next.summaryAt ?? Infinity, next.recheckAt ?? Infinity);
      cancelAlarm = clock.at(time, () => runTask());
    },
    appLabels: async (names) =>
      Object.fromEntries(
        names.filter((name) => apps.has(name)).map((name) => [name, apps.get(name).label]),
      ),
    appIcon: async (packageName) => apps.get(packageName)?.icon ?? null,
    installedApps: async () =>
      [...apps.values()].map(({ packageName, label }) => ({ packageName, label })),
    openAccessibilitySettings: () => openSettings('accessibility'),
    openNotificationSettings: () => openSettings('notifications'),

    // The rest plays the phone's part.
    record,
    setService(next) {
      const starting = next === 'running' && service() !== 'running';
      storage.service = next;
      if (starting) record({ type: 'start', screenOn: true });
    },
    setDisplay(next) {
      display = next;
    },
    install(app) {
      apps.set(app.packageName, app);
    },
    onTask(work) {
      runTask = work;
    },
    onOpenSettings(listener) {
      settingsListeners.add(listener);
      return () => settingsListeners.delete(listener);
    },
  };
}
