import { getCalendars } from 'expo-localization';
import { PermissionsAndroid, Platform } from 'react-native';
import recorder from '../../modules/scroll-observer/index.js';
import { createNotifier } from '../notifications/notifier.js';

export { deleteDatabase, keyValues, openDatabase } from './expoStorage.js';
export { recorder };

export const clock = {
  now: Date.now,
  uptime: () => recorder.uptime(),
  // The process lives for weeks, and the JavaScript engine may keep the zone that it started in.
  utcOffsetMinutes: (ts) => recorder.utcOffsetMinutes(ts),
  uses24Hours: () => Boolean(getCalendars()[0].uses24hourClock),
};

export const log = (line) => console.info(`[ScrollDistance] ${line}`);

const ANDROID_13 = 33;

export const notifier = createNotifier(recorder, clock, async () => {
  if (Platform.Version >= ANDROID_13) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
});
