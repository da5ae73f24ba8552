import { createNotifier } from '../../notifications/notifier.js';

/** A `Notifier` whose tray is in memory, for the browser and for tests. */
export function createLocalNotifier(clock) {
  const listeners = new Set();
  const posted = [];
  let showing = [];
  let permission = 'granted';
  let blockedChannels = [];
  const isEnabled = (id) => permission === 'granted' && !blockedChannels.includes(id);

  function replace(id, ...notifications) {
    showing = [...notifications, ...showing.filter((shown) => shown.id !== id)];
    for (const listener of listeners) listener();
  }

  const tray = {
    notificationsEnabled: async (id) => isEnabled(id),
    async postNotification(notification) {
      const { id, onlyIfShowing } = notification;
      if (!isEnabled(id)) return;
      if (onlyIfShowing && !showing.some((shown) => shown.id === id)) return;
      posted.push({ ...notification, ts: clock.now() });
      replace(id, posted.at(-1));
    },
    cancelNotification: async (id) => replace(id),
    cancelAllNotifications: async () => showing.forEach(({ id }) => replace(id)),
  };

  return {
    ...createNotifier(tray, clock, async () => {}),
    /** Every notification ever shown, corrections included. */
    posted,
    showing: () => showing,
    /** For what the native module posts by itself. */
    post: tray.postNotification,
    setPermission(next, channels = []) {
      permission = next;
      blockedChannels = channels;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
