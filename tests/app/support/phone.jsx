import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { execFileSync } from 'node:child_process';
import { Profiler } from 'react';
import { AppState, Linking } from 'react-native';
// NativeWind's own runtime, which has to be the very copy that it installs.
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { App } from '../../../app/App.jsx';
import { createTracker } from '../../../services/tracker.js';
import { createTestPlatform } from '../../support/platform.js';

export const BROWSER = { packageName: 'org.example.browser', label: 'Browser' };
export const NOTES = { packageName: 'org.example.notes', label: 'Notes' };
export const CLIPS = { packageName: 'org.example.clips', label: 'Clips' };

const PX_PER_MM = 10;
const STEP_MM = 500;
const TICK_MS = 5000;

/** The styles that the Android bundle gets, so that screens render as they would there. */
const androidCss = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
  { env: { ...process.env, NATIVEWIND_OS: 'android' }, encoding: 'utf8', stdio: 'pipe' },
);

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const settle = () => pass(100);
export const nextTick = async () => {
  await pass(TICK_MS);
  await settle();
};

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export const openTab = (name) => tap(new RegExp(`^${name}`), 'tab');

export const isOn = (name) => screen.getByLabelText(name).props.on;

export async function flip(name, value) {
  fireEvent(screen.getByLabelText(name), 'valueChange', value);
  await settle();
}

export async function pickTime(row, hours, minutes) {
  await tap(row);
  const [picker] = DateTimePickerAndroid.open.mock.lastCall;
  act(() => picker.onValueChange({}, new Date(2001, 0, 10, hours, minutes)));
  await settle();
}

export const odometer = () =>
  screen.getByLabelText(/ scrolled$/).props['aria-label'].replace(' scrolled', '');

/** Keeps the listeners that the app gives to one of React Native's event sources. */
function listenersOf(source) {
  const listeners = new Set();
  source.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async (event) => {
    act(() => [...listeners].forEach((listener) => listener(event)));
    await settle();
  };
}

const services = jest.requireMock('../../../services/sharedTracker.js');

afterEach(async () => {
  cleanup();
  await services.tracker.close();
});

/**
 * A phone with the app installed: the real tracker on a real SQLite file, with the local recorder
 * and notifier. Unless told otherwise, Welcome has been seen and the permission granted.
 */
export async function createPhone({
  service = 'running',
  settings = { welcomed: true },
  ...options
} = {}) {
  const platform = createTestPlatform(options);
  const { clock, recorder } = platform;
  const navigationRef = { current: null };
  const onRender = jest.fn();
  const setAppState = listenersOf(AppState);
  const sendLink = listenersOf(Linking);

  function startProcess() {
    services.tracker = createTracker(platform);
    recorder.onTask(services.tracker.runInBackground);
  }

  startProcess();
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  recorder.setService(service);
  [BROWSER, NOTES, CLIPS].forEach(recorder.install);
  await services.tracker.saveSettings(settings);

  return {
    ...platform,
    get tracker() {
      return services.tracker;
    },
    startProcess,
    onRender,
    setAppState,
    route: () => navigationRef.current.getCurrentRoute().name,
    openLink: (url) => sendLink({ url }),
    goTo: (time) => clock.advance(Date.parse(time) - clock.now()),

    async open(link = null) {
      Linking.getInitialURL.mockResolvedValue(link);
      setupAllComponents();
      registerCSS(androidCss, { inlineRem: 16 });
      render(
        <Profiler id="app" onRender={onRender}>
          <App navigationRef={navigationRef} />
        </Profiler>,
      );
      for (let stage = 0; stage < 4; stage += 1) await settle();
    },

    /** Leaves the app, runs `elsewhere` and comes back. */
    async leaveAnd(elsewhere) {
      await setAppState('background');
      await elsewhere();
      await setAppState('active');
    },

    async back() {
      act(() => navigationRef.current.goBack());
      await settle();
    },

    /** Scrolls half a metre a second. */
    async scroll({ packageName }, mm) {
      for (let left = mm; left > 0; left -= STEP_MM) {
        const deltaY = Math.min(left, STEP_MM) * PX_PER_MM;
        await recorder.record({ type: 'scroll', packageName, deltaX: 0, deltaY });
        await clock.advance(1000);
      }
    },

    async type({ packageName }, seconds, extra = {}) {
      for (let second = 0; second <= seconds; second += 1) {
        await recorder.record({ type: 'text', packageName, ...extra });
        await clock.advance(1000);
      }
    },
  };
}
