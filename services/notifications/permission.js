import { isSameJson } from '../../utils/json.js';
import { KINDS } from './kinds.js';

/** Shows the system's prompt if `patch` turns a notification on. */
export async function askPermission(notifier, patch) {
  if (Object.values(KINDS).some((kind) => patch[kind.setting])) await notifier.requestPermission();
}

/**
 * The settings, brought into line with what Android allows. A switch that is not allowed goes off
 * and waits in `blockedNotifications`, and comes on once the user allows it.
 */
export async function followPermission({ notifier, settingsStore }) {
  const settings = await settingsStore.read();
  const next = { ...settings, blockedNotifications: [] };
  for (const [id, { setting }] of Object.entries(KINDS)) {
    if (!settings[setting] && !settings.blockedNotifications.includes(id)) continue;
    next[setting] = (await notifier.permission(id)) === 'granted';
    if (!next[setting]) next.blockedNotifications.push(id);
  }
  next.notificationsRefused =
    next.blockedNotifications.length > 0 ||
    (settings.notificationsRefused && (await notifier.permission()) !== 'granted');
  if (!isSameJson(next, settings)) await settingsStore.write(next);
  return next;
}
