import { createNotifier } from '../../notifications/notifier.js';

/** A `Notifier` whose tray is in memory, for the browser and for tests. */
export function createLocalNotifier(clock) {
  const listeners = new Set();
  const posted = [];
  let showing = [];
  let permission = 'granted';

  function replace(id, ...notifications) {
    showing = [...notifications, ...showing.filter((shown) => shown.id !== id)];
    for (const listener of listeners) listener();
  }

  const tray = {
    notificationsEnabled: async () => permission === 'granted',
    async postNotification(notification) {
      const { id, onlyIfShowing } = notification;
      if (permission !== 'granted') return;
      if (onlyIfShowing && !showing.some((shown) => shown.id === id)) return;
      posted.push({ ...notification, ts: clock.now() });
      replace(id, posted.at(-1));
    },
    cancelNotification: async (id) => replace(id),
  };

  return {
    ...createNotifier(tray, clock, async () => {}),
    /** Every notification ever shown, corrections included. */
    posted,
    showing: () => showing,
    setPermission(next) {
      permission = next;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
