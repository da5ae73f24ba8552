import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, DeviceEventEmitter } from 'react-native';
import { ReducedMotionConfig } from 'react-native-reanimated';
import { createPhone, nextTick, odometer, pass } from './support/phone.jsx';

/* One runtime, and one Activity after another. */

test('the tenth opening refreshes as the first did, and nothing runs in between', async () => {
  const phone = await createPhone();
  const tick = jest.spyOn(phone.tracker, 'tick');
  for (let opening = 1; opening <= 10; opening++) {
    await phone.open();
    await phone.scroll(1000);
    await nextTick();
    expect(odometer()).toBe(`${opening}.0 m`);
    tick.mockClear();
    await pass(60_000);
    expect(tick).toHaveBeenCalledTimes(12);

    await phone.close();
    await pass(60_000);
    expect(tick).toHaveBeenCalledTimes(12);
  }
});

test('reduced motion that was turned on in between is obeyed', async () => {
  const phone = await createPhone();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const override = () => screen.UNSAFE_queryByType(ReducedMotionConfig)?.props.mode;
  await phone.open();
  expect(override()).toBeUndefined();
  await phone.close();

  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  await phone.open();

  expect(override()).toBe('always');
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
});

test('dark mode that was turned on in between is announced to every listener', async () => {
  const phone = await createPhone();
  let [cached, system] = ['light', 'light'];
  jest.spyOn(Appearance, 'getColorScheme').mockImplementation(() => cached);
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => (cached = system));
  const heard = jest.fn();
  DeviceEventEmitter.addListener('appearanceChanged', heard);
  await phone.open();
  await phone.close();
  expect(heard).not.toHaveBeenCalled();

  system = 'dark';
  await phone.open();

  expect(heard.mock.calls).toEqual([[{ colorScheme: 'dark' }]]);
});
