import path from 'node:path';
import { captures, MODULE, readNativeSources, readSources, ROOT } from './sources.js';

// The Kotlin that imports Android is compiled only by a phone build. These tests catch the
// mismatches that such a build would let through, or would be the first to find.

const kotlin = readNativeSources();
const allKotlin = Object.values(kotlin).join('\n');
const definition = kotlin['ScrollObserverModule.kt'];
const services = readSources(path.join(ROOT, 'services'), /\.js$/);
const phoneJavaScript = Object.entries(services)
  .filter(([name]) => !name.includes('local/') && !name.endsWith('.web.js'))
  .map(([, text]) => text)
  .join('\n');

const sorted = (names) => [...new Set(names)].sort();
const count = (list = '') => list.split(',').filter((item) => item.trim()).length;
const fieldsOf = (record) =>
  captures(definition.match(`class ${record} : Record \\{[^}]*`)[0], /@Field\s+var (\w+)/g);
const keysOf = (objectBody) => captures(objectBody, /(?:^|,)\s*(\w+)/g);

test('JavaScript asks for the module by the name that Kotlin gives it', () => {
  const [name] = captures(definition, /\bName\("(\w+)"\)/g);
  expect(readSources(MODULE, /^index\.js$/)['index.js']).toContain(
    `requireNativeModule('${name}')`,
  );
});

test('JavaScript calls exactly the functions that Kotlin defines, with as many arguments', () => {
  const defined = [...definition.matchAll(/Function\("(\w+)"\) \{(?: (\w+: .*?) ->)?/g)].map(
    ([, name, parameters]) => `${name}/${count(parameters)}`,
  );
  const called = [...phoneJavaScript.matchAll(/\b(?:recorder|native)\.(\w+)\(([^)]*)/g)].map(
    ([, name, given]) => `${name}/${count(given.replace(/\{[^}]*\}/g, 'object'))}`,
  );
  expect(defined).toContain('readJournal/3');
  expect(sorted(called)).toEqual(sorted(defined));
});

test('a notification has the same fields on both sides', () => {
  const [sent] = captures(phoneJavaScript, /native\.postNotification\(\{([^}]*)\}/g);
  expect(sorted(keysOf(sent))).toEqual(sorted(fieldsOf('NotificationArgument')));
});

test('config have the same fields on both sides', () => {
  const [sent] = captures(phoneJavaScript, /return \{(\s*excludedPackages:[^}]*)\}/g);
  expect(sorted(keysOf(sent))).toEqual(sorted(fieldsOf('ConfigArgument')));
});

test('every notification that JavaScript posts has a channel', () => {
  const posted = captures(phoneJavaScript, /notifier\.schedule\(\s*'(\w+)'/g);
  const kinds = captures(kotlin['Notifications.kt'], /[A-Z]+\("(\w+)", R\.string/g);
  expect(sorted([...posted, 'plain'])).toEqual(sorted(kinds));
});

test('JavaScript registers the task that Kotlin starts', () => {
  const [task] = captures(kotlin['HeadlessTask.kt'], /taskKey = "(\w+)"/g);
  expect(phoneJavaScript).toContain(`registerHeadlessTask('${task}'`);
});

test("Kotlin's own link has the app's scheme", () => {
  const { scheme } = require('../../app.json').expo;
  expect(captures(allKotlin, /"(\w+):\/\//g)).toEqual([scheme]);
});

test('every resource that Kotlin names exists', () => {
  const resources = readSources(path.join(MODULE, 'android/src/main/res'), /\.xml$/);
  const declared = [
    ...captures(resources['values/strings.xml'], /<string name="(\w+)"/g).map((n) => `string.${n}`),
    ...Object.keys(resources).map((file) => file.replace('.xml', '').replace('/', '.')),
  ];
  const used = captures(allKotlin, /\bR\.(\w+\.\w+)/g);
  expect(used).not.toEqual([]);
  expect(declared).toEqual(expect.arrayContaining(used));
});

test('every Expo and React Native class that Kotlin imports is in the installed sources', () => {
  const folders = {
    expo: 'node_modules/expo-modules-core/android/src/main/java',
    com: 'node_modules/react-native/ReactAndroid/src/main/java',
  };
  const imports = captures(allKotlin, /^import ((?:expo|com\.facebook)\..*)/gm);
  const missing = imports.filter((imported) => {
    const parts = imported.split('.');
    const name = parts.pop();
    const texts = Object.values(
      readSources(path.join(ROOT, folders[parts[0]], ...parts), /\.(kt|java)$/),
    );
    const declaration = new RegExp(`(?:class |interface |object |fun Module\\.)${name}\\b`);
    return !texts.some((text) => declaration.test(text));
  });
  expect(imports).not.toEqual([]);
  expect(missing).toEqual([]);
});
