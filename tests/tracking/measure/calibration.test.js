import { withCalibration, withoutCalibration } from '../../../tracking/measure/calibration.js';
import { createPhone } from '../../support/phone.js';
import { delta, DISPLAY, startPhone } from './support.js';

/** A card measures 500 px, so a pixel is 0.108 mm and not the 0.1 that the phone reports. */
const CHECKED = withCalibration([], DISPLAY, 500);
const mmOf = (display, px) => startPhone(display, CHECKED).gesture(delta(px)).events[0].distanceMm;

test.each([
  ['as it was', DISPLAY, 500],
  ['turned', { ...DISPLAY, width: 2000, height: 1000 }, 500],
  ['at a lower resolution', { ...DISPLAY, densityDpi: 210, width: 750, height: 1500 }, 375],
  ['with larger text and icons', { ...DISPLAY, densityDpi: 340 }, 500],
])('a checked display %s measures a card as a card', (_, display, px) => {
  expect(mmOf(display, px)).toBeCloseTo(53.98);
});

test('the other panel of a folding phone keeps its own size, and can be checked too', () => {
  const inner = { ...DISPLAY, width: 1800 };
  expect(mmOf(inner, 500)).toBeCloseTo(50);
  const both = withCalibration(CHECKED, inner, 520);
  expect(withoutCalibration(both, inner)).toEqual(CHECKED);
});

test.each([300, 1000, 0, NaN])('a card of %d px is refused', (px) => {
  expect(() => withCalibration([], DISPLAY, px)).toThrow('No card is that size');
});

test('a check applies from then on', async () => {
  const phone = await createPhone();
  await phone.scroll(50);
  await phone.tracker.saveSettings({ calibrations: CHECKED });
  await phone.scroll(50);
  expect(await phone.allTimeMm()).toBe(103.98);
});
