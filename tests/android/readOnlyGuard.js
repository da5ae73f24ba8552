import { XML } from 'expo/config-plugins';
import { captures } from './sources.js';

const SERVICE = 'ScrollObserverService.kt';
const words = (text) => new Set(text.trim().split(/\s+/));

/**
 * The service inherits every way of reading a screen or acting on it, and Android keeps adding
 * more. So the guard lists what the file may say, rather than what it may not.
 */
const SERVICE_VOCABULARY = words(`
  package import class companion object override private fun val var set if else when return null
  true false super apply Volatile Boolean System currentTimeMillis toString

  android accessibilityservice AccessibilityService content Intent res Configuration view
  accessibility AccessibilityEvent TYPE_VIEW_SCROLLED TYPE_VIEW_TEXT_CHANGED applicationContext
  onServiceConnected onAccessibilityEvent onConfigurationChanged onInterrupt onUnbind onDestroy

  app scrolldistance observer core ScrollObserverService RecordingSession Entry Scroll typing session start stop
  record measurePanel guarded connected disconnect ended event entry intent newConfig now ts

  eventType packageName className deltaX deltaY scrollDeltaX scrollDeltaY scrollX scrollY
  maxScrollX maxScrollY fromIndex toIndex itemCount
`);

const EVENT_USES = new RegExp(
  [
    /onAccessibilityEvent\(event: AccessibilityEvent\?\)/,
    /\bevent == null/,
    /\bevent\.(?:eventType|packageName|className|fromIndex|toIndex|itemCount)\b/,
    /\bevent\.(?:scrollDelta|scroll|maxScroll)[XY]\b/,
  ]
    .map((use) => use.source)
    .join('|'),
  'g',
);

const BANNED_ELSEWHERE = {
  'an accessibility class': /\baccessibility(?:service)?\s*\.|\bAccessibility[A-Z]\w*/,
  'a view, window or overlay': /\bandroid\.(?:widget|view(?!\.Display\b))\b|WindowManager/,
  'the service itself': /\bScrollObserverService\b(?!\.connected\b|::class\.java\))/,
  reflection: /\breflect\b|\bforName\b|\bjavaClass\b|\bget(?:Declared)?(?:Method|Field)s?\b/,
  'the network': /\bjavax?\.net\b|\bokhttp/,
};

const SERVICE_SETTINGS = {
  'xmlns:android': 'http://schemas.android.com/apk/res/android',
  'android:accessibilityEventTypes': 'typeViewScrolled|typeViewTextChanged',
  'android:accessibilityFeedbackType': 'feedbackGeneric',
  'android:canRetrieveWindowContent': 'false',
  'android:description': '@string/scroll_observer_description',
  'android:isAccessibilityTool': 'false',
  'android:notificationTimeout': '0',
  'android:summary': '@string/scroll_observer_summary',
};

/** Strings stay, since a template in one is code, and a `//` in one begins no comment. */
const withoutComments = (source) =>
  source.replace(/("(?:\\.|[^"\\\n])*")|\/\/.*|\/\*[\s\S]*?\*\//g, (_, string) => string ?? '');

function serviceViolations(code) {
  const unknown = captures(code, /([A-Za-z_]\w*)/g).filter((word) => !SERVICE_VOCABULARY.has(word));
  const violations = [...new Set(unknown)].map((word) => `uses ${word}`);
  if (/\bevent\b/.test(code.replace(EVENT_USES, ''))) violations.push('lets the event escape');
  return violations;
}

/** A name that is only compared with. */
const LABEL_CLASS = 'className == "android.widget.TextView"';

function otherViolations(name, source) {
  const code = source.replace(LABEL_CLASS, '');
  const violations = Object.entries(BANNED_ELSEWHERE)
    .filter(([, pattern]) => pattern.test(code))
    .map(([what]) => `uses ${what}`);
  if (name.startsWith('core/') && /\b(?:androidx?|expo|com\.facebook)\./.test(code)) {
    violations.push('uses Android');
  }
  return violations;
}

/** What breaks the read-only promise in `{ file name: Kotlin source }`. */
export function codeViolations(sources) {
  return Object.entries(sources).flatMap(([name, source]) => {
    const code = withoutComments(source);
    const violations = name === SERVICE ? serviceViolations(code) : otherViolations(name, code);
    return violations.map((violation) => `${name} ${violation}`);
  });
}

/** The attributes of an `<accessibility-service>` that are added, missing or changed. */
export async function settingsViolations(xml) {
  const settings = (await XML.parseXMLAsync(xml))['accessibility-service'].$;
  return Object.keys({ ...SERVICE_SETTINGS, ...settings }).filter(
    (name) => settings[name] !== SERVICE_SETTINGS[name],
  );
}
