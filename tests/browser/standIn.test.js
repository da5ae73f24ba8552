import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPreview } from './support.js';

let preview;
before(async () => (preview = await startPreview()));
after(() => preview.stop());

/** Grants the permission as a user would: from Welcome, through the system's settings. */
async function visitAndGrant(options) {
  const visit = await preview.visit(options);
  const settings = visit.page.getByRole('dialog', { name: 'System settings' });
  await visit.tap('Grant Accessibility');
  await settings.getByLabel('Accessibility permission').check();
  await settings.getByRole('button', { name: 'Back to the app' }).click();
  await visit.odometerReads('0 cm');
  return visit;
}

/** Turns the mouse wheel over the feed, in steps that each finish before the next. */
async function scrollFeed({ page, rest }, pixels, steps) {
  const feed = rest.getByRole('list', { name: 'Feed' });
  await feed.hover();
  for (let step = 0; step < steps; step += 1) {
    const target = (await feed.evaluate((list) => list.scrollTop)) + pixels;
    await page.mouse.wheel(0, pixels);
    await page.waitForFunction(
      ([list, top]) => list.scrollTop === top,
      [await feed.elementHandle(), target],
    );
  }
}

/** Runs in the page: each reading that the odometer's window shows, frame by frame, up to `last`. */
async function readingsUntil(odometer, last) {
  const readings = new Set();
  const deadline = performance.now() + 20_000;
  while (!readings.has(last)) {
    if (performance.now() > deadline) throw new Error(`The odometer read ${[...readings]}.`);
    await new Promise(requestAnimationFrame);
    const { top, height } = odometer.getBoundingClientRect();
    const shown = [...odometer.querySelectorAll('[dir=auto]')].filter((glyph) => {
      const box = glyph.getBoundingClientRect();
      return box.top <= top + height * 0.6 && box.bottom > top + height * 0.6;
    });
    readings.add(shown.map((glyph) => glyph.textContent).join(''));
  }
  return [...readings];
}

test('the server listens on loopback only', () => {
  assert.match(preview.url, /^http:\/\/127\.0\.0\.1:\d+$/);
});

test('scrolling the feed shows the right distance on Today, also after a reload', async () => {
  const visit = await visitAndGrant();

  // 2400 px down and 960 px back up, at 96 px to the inch, is 35 inches: 88.9 cm.
  await scrollFeed(visit, 480, 5);
  await scrollFeed(visit, -480, 2);

  await visit.odometerReads('89 cm');
  await visit.page.reload();
  await visit.odometerReads('89 cm');
  assert.match(await visit.app.getByRole('button', { name: /^Feed/ }).innerText(), /89 cm\s+100%/);

  await scrollFeed(visit, 480, 1);
  await visit.odometerReads('1.0 m');
  assert.deepEqual(visit.faults, []);
});

for (const [reducedMotion, outcome] of [
  ['no-preference', 'roll'],
  ['reduce', 'jump'],
]) {
  test(`the odometer's wheels ${outcome} to the figure when reduced motion is ${reducedMotion}`, async () => {
    const visit = await visitAndGrant({ reducedMotion });
    const odometer = await visit.app.getByRole('heading', { name: /scrolled$/ }).elementHandle();
    const readings = odometer.evaluate(readingsUntil, '5cm');

    await scrollFeed(visit, 192, 1);

    const seen = await readings;
    assert.equal(seen.length > 2 ? 'roll' : 'jump', outcome, seen.join());
  });
}

test('nothing is recorded while the permission is off', async () => {
  const visit = await visitAndGrant();
  const permission = visit.rest.getByLabel('Accessibility permission');

  await permission.uncheck();
  await visit.app.getByText('Tracking is off').waitFor();
  await scrollFeed(visit, 480, 3);
  await permission.check();
  await scrollFeed(visit, 480, 1);

  await visit.odometerReads('13 cm');
  assert.deepEqual(visit.faults, []);
});

test('typing is timed, and its text is stored nowhere', async () => {
  const { page, app, rest, faults } = await visitAndGrant();

  await rest.getByLabel('Notes').pressSequentially('dear diary', { delay: 250 });

  await app.getByRole('button', { name: /Typing [2-5] s Scrolling 0 s/ }).waitFor();
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  assert.match(stored, /preview\.notes/);
  assert.doesNotMatch(stored, /diary/);
  assert.deepEqual(faults, []);
});

test('the midnight summary is shown, and a click opens its day', async () => {
  const visit = await visitAndGrant();
  await visit.tap('Settings');
  await visit.tap('Midnight summary', 'switch');
  await scrollFeed(visit, 960, 4);

  await visit.rest.getByRole('button', { name: 'Skip to midnight' }).click();
  await visit.rest.getByRole('button', { name: /1\.0 m.*Feed/ }).click();

  await visit.app.getByRole('heading', { name: 'Yesterday' }).waitFor();
  await visit.odometerReads('1.0 m');
  assert.deepEqual(visit.faults, []);
});

test('times and exclusions are edited, kept and refused as on the phone', async () => {
  const { page, app, tap, faults } = await visitAndGrant();
  await tap('Settings');
  await app.getByLabel('Starts').fill('23:15');
  await app.getByLabel('Ends').fill('23:15');
  await page.keyboard.press('Enter');
  await app.getByText(/Not saved.*different times/).waitFor();

  await tap('Excluded apps');
  await app.getByLabel('Search apps').fill('fee');
  await tap('Feed', 'checkbox');
  await tap('Done');
  await page.reload();
  await tap('Settings');

  await app.getByRole('button', { name: 'Excluded apps 1 app' }).waitFor();
  assert.equal(await app.getByLabel('Starts').inputValue(), '23:15');
  assert.equal(await app.getByLabel('Ends').inputValue(), '05:00');
  assert.deepEqual(faults, []);
});

test('a second tab waits for the first to close, then shows the same data', async () => {
  const visit = await visitAndGrant();
  await scrollFeed(visit, 480, 1);
  const second = await visit.page.context().newPage();

  await second.goto(preview.url);
  await second.getByText('The app is open in another tab.').waitFor();
  await visit.page.close();

  await second.getByRole('heading', { name: '13 cm scrolled' }).waitFor();
});

test('a sheet closes when the page behind it is clicked', async () => {
  const { app, tap } = await visitAndGrant();
  await tap('Settings');
  await tap('Delete all data');
  await app.getByRole('button', { name: 'Keep my data' }).hover();

  await app.click({ position: { x: 100, y: 100 } });

  await app.getByRole('dialog').waitFor({ state: 'detached' });
  await app.getByRole('heading', { name: 'Settings' }).waitFor();
});
