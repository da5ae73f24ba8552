/**
 * The `Notifier` over a notification tray: the native module, or a local stand-in.
 * `askUser` shows the system's permission prompt, where there is one.
 */
export function createNotifier(native, clock, askUser) {
  const permission = async () => ((await native.notificationsEnabled()) ? 'granted' : 'denied');

  return {
    permission,
    async requestPermission() {
      await askUser();
      return permission();
    },
    /**
     * Shows a notification in place of the last one with this id. Its time must have come: text
     * fixed any earlier would leave out the scrolling in between, so callers ask the recorder to
     * wake them instead. With `onlyIfShowing`, it silently corrects one that is still on show.
     */
    async schedule(id, time, title, body, { link, onlyIfShowing = false }) {
      if (time > clock.now()) throw new RangeError('A notification cannot be written in advance.');
      await native.postNotification({ id, title, body, link, onlyIfShowing });
    },
    cancel: (id) => native.cancelNotification(id),
  };
}
