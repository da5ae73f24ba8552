import { readFileSync } from 'node:fs';
import path from 'node:path';
import { codeViolations, settingsViolations } from './readOnlyGuard.js';
import { readNativeSources, ROOT } from './sources.js';

const SERVICE = 'ScrollObserverService.kt';
const sources = readNativeSources();
const settings = readFileSync(
  path.join(ROOT, 'plugins/android-sources/main/res/xml/scroll_observer_service.xml'),
  'utf8',
);

test('the native code reads no content and performs no action', () => {
  expect(Object.keys(sources)).toContain(SERVICE);
  expect(codeViolations(sources)).toEqual([]);
});

test('the service asks for scroll and text-change events and nothing else', async () => {
  expect(await settingsViolations(settings)).toEqual([]);
});

test("each of the service's callbacks does its work inside guarded", () => {
  const callbacks = [...sources[SERVICE].matchAll(/override fun (\w+).*\{\n([\s\S]*?)^ {2}\}/gm)];
  expect(callbacks.map(([, name]) => name)).toContain('onAccessibilityEvent');
  for (const [, name, body] of callbacks) {
    const unguarded = body
      .replace(/^ {4}guarded \{(?:.*\}|\n[\s\S]*?^ {4}\})$/gm, '')
      .replace(/^ {4}(?:\/\/.*|(?:return )?super\.\w+\(\w*\))$/gm, '');
    expect([name, unguarded.trim()]).toEqual([name, '']);
  }
});

describe('the guard catches a planted', () => {
  test.each([
    ['event.text', 'uses text'],
    ['event.getText()', 'uses getText'],
    ['event.beforeText', 'uses beforeText'],
    ['event.contentDescription', 'uses contentDescription'],
    ['event.source', 'uses source'],
    ['event.toString()', 'lets the event escape'],
    ['Entry.typing(now, "//$event")', 'lets the event escape'],
    ['val ended = event', 'lets the event escape'],
    ['event.apply { toString() }', 'lets the event escape'],
    ['rootInActiveWindow', 'uses rootInActiveWindow'],
    ['windows', 'uses windows'],
    ['performGlobalAction(1)', 'uses performGlobalAction'],
    ['dispatchGesture(null, null, null)', 'uses dispatchGesture'],
    ['takeScreenshot(0, null, null)', 'uses takeScreenshot'],
    ['serviceInfo = null', 'uses serviceInfo'],
    ['RecordingSession(this)', 'uses this'],
  ])('%s in the service', (line, violation) => {
    const planted = sources[SERVICE].replace(
      'session?.record(entry)',
      (call) => `${line}\n${call}`,
    );
    expect(codeViolations({ [SERVICE]: planted })).toContain(`${SERVICE} ${violation}`);
  });

  test.each([
    ['New.kt', 'import android.view.accessibility.*', 'an accessibility class'],
    ['New.kt', 'class Second : AccessibilityService()', 'an accessibility class'],
    ['New.kt', 'fun ScrollObserverService.peek() = windows', 'the service itself'],
    ['RecordingSession.kt', 'import android.view.WindowManager', 'a view, window or overlay'],
    ['RecordingSession.kt', 'val read = app.javaClass.getMethod("getWindows")', 'reflection'],
    ['AndroidEffects.kt', 'import java.net.URL', 'the network'],
    ['core/Journal.kt', 'import android.util.Log', 'Android'],
  ])('line in %s: %s', (name, line, what) => {
    const planted = { ...sources, [name]: `${sources[name] ?? ''}\n${line}\n` };
    expect(codeViolations(planted)).toContain(`${name} uses ${what}`);
  });

  test.each([
    ['canRetrieveWindowContent', 'true'],
    ['canPerformGestures', 'true'],
    ['canTakeScreenshot', 'true'],
    ['canRequestFilterKeyEvents', 'true'],
    ['canRequestTouchExplorationMode', 'true'],
    ['accessibilityFlags', 'flagRetrieveInteractiveWindows'],
    ['accessibilityEventTypes', 'typeAllMask'],
    ['isAccessibilityTool', 'true'],
    ['notificationTimeout', '100'],
  ])('setting %s="%s"', async (name, value) => {
    const planted = settings
      .replace(new RegExp(`android:${name}=".*"`), '')
      .replace('/>', `android:${name}="${value}" />`);
    expect(await settingsViolations(planted)).toEqual([`android:${name}`]);
  });
});
