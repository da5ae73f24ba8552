const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

const SERVICE = 'app.scrolldistance.observer.ScrollObserverService';
const RECEIVER = 'app.scrolldistance.observer.AlarmReceiver';

const PERMISSIONS = ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK'];
/** Each of these clears the alarm or may make its time wrong. */
const DISTURBANCES = ['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED', 'TIME_SET', 'TIMEZONE_CHANGED'];

const named = (name, attributes) => ({ $: { 'android:name': name, ...attributes } });

const service = {
  ...named(SERVICE, {
    'android:exported': 'true',
    'android:label': '@string/app_name',
    'android:permission': 'android.permission.BIND_ACCESSIBILITY_SERVICE',
  }),
  'intent-filter': [{ action: [named('android.accessibilityservice.AccessibilityService')] }],
  'meta-data': [
    named('android.accessibilityservice', { 'android:resource': '@xml/scroll_observer_service' }),
  ],
};

const receiver = {
  ...named(RECEIVER, { 'android:exported': 'false' }),
  'intent-filter': [{ action: DISTURBANCES.map((name) => named(`android.intent.action.${name}`)) }],
};

/** Replaces Expo's way of starting JavaScript for the periodic task. */
const appLoader = named('org.unimodules.core.AppLoader#react-native-headless', {
  'android:value': 'app.scrolldistance.observer.LastingAppLoader',
  'tools:replace': 'android:value',
});

/** Lets us read the labels and icons of apps that can be launched, and of the launcher. */
const queries = {
  intent: ['LAUNCHER', 'HOME'].map((category) => ({
    action: [named('android.intent.action.MAIN')],
    category: [named(`android.intent.category.${category}`)],
  })),
};

/** Prebuild may be run again over its own output. */
function including(elements = [], element) {
  const name = element.$['android:name'];
  return [...elements.filter((other) => other.$['android:name'] !== name), element];
}

function declareObserver(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.service = including(application.service, service);
  application.receiver = including(application.receiver, receiver);
  application['meta-data'] = including(application['meta-data'], appLoader);
  AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/no_data_extraction';
  // This replaces the template's query for web browsers. The app opens no links.
  config.modResults.manifest.queries = [queries];
  return config;
}

async function copySources(config) {
  const sources = path.join(config.modRequest.platformProjectRoot, 'app', 'src');
  await cp(path.join(__dirname, 'android-sources'), sources, { recursive: true });
  return config;
}

/** Declares the read-only service and its receiver, and keeps what they record on the phone. */
module.exports = function withScrollObserver(config) {
  const permissions = PERMISSIONS.map((name) => `android.permission.${name}`);
  config = AndroidConfig.Permissions.withPermissions(config, permissions);
  config = withAndroidManifest(config, declareObserver);
  return withDangerousMod(config, ['android', copySources]);
};
