import { createPhone, DAY, HOUR } from '../support/phone.js';

const coverages = async (phone, from, to) =>
  (await phone.tracker.days(`2027-01-${from}`, `2027-01-${to}`)).map((day) => day.coverage);

test.each(['off', 'stalled'])(
  'an outage that is still going (%s) counts, and is stored once',
  async (state) => {
    const phone = await createPhone();
    await phone.clock.advance(DAY + 2 * HOUR);
    phone.recorder.setService(state);
    await phone.clock.advance(2 * DAY);
    await phone.tracker.tick();
    expect(await coverages(phone, '05', '09')).toEqual(['none', 'full', 'partial', 'none', 'none']);
    const untracked = async () =>
      (await phone.tracker.days('2027-01-06', '2027-01-09')).map(
        (day) => day.untrackedSeconds / 3600,
      );
    expect(await untracked()).toEqual([0, 10, 24, 14]);

    phone.recorder.setService('running');
    await phone.tracker.tick();
    expect(await untracked()).toEqual([0, 10, 24, 14]);
    expect(await coverages(phone, '09', '09')).toEqual(['partial']);
  },
);

test('tracking begins with the first record, and not with a night before it or a wrong clock', async () => {
  const phone = await createPhone({ now: '2027-01-06T00:30Z' });
  await phone.recorder.record({
    type: 'scroll',
    ts: 5000,
    packageName: 'a',
    deltaX: 0,
    deltaY: 10,
  });
  await phone.scroll(100);
  await phone.tracker.tick();
  expect(await phone.tracker.lifetime()).toEqual({
    allTimeMm: 101,
    firstTrackedDate: '2027-01-06',
  });
  expect(await phone.tracker.nights('2027-01-04', '2027-01-05')).toMatchObject([
    { coverage: 'none' },
    { coverage: 'full', lateNightMm: 100 },
  ]);
});

test('a night is judged by its own hours, not by the rest of its date', async () => {
  const phone = await createPhone();
  for (const [from, to] of [
    ['07T12:00', '07T18:00'],
    ['08T23:00', '09T06:00'],
    ['10T03:00', '10T04:00'],
  ]) {
    await phone.waitUntil(`2027-01-${from}Z`);
    phone.recorder.setService('off');
    await phone.waitUntil(`2027-01-${to}Z`);
    phone.recorder.setService('running');
  }
  await phone.tracker.tick();
  const nights = await phone.tracker.nights('2027-01-06', '2027-01-09');
  expect(nights.map((night) => night.coverage)).toEqual(['full', 'full', 'none', 'partial']);
});

test('a night stays the latest when the window is moved past the present', async () => {
  const phone = await createPhone({ now: '2027-01-06T00:30Z' });
  await phone.scroll(1000);
  await phone.tracker.saveSettings({ lateStart: '01:00' });
  expect(await phone.tracker.tick()).toMatchObject({ night: '2027-01-05', isLate: false });
});

test('summaries say what was not tracked, and compare only what was', async () => {
  const phone = await createPhone({
    settings: { morningReport: true, midnightSummary: true, roastLevel: 'off' },
  });
  await phone.liveDays([30, 30, 30, 30, 30, 20]);
  await phone.scroll(5000);
  phone.recorder.setService('stalled');
  await phone.clock.advance(2 * DAY);
  const bodies = phone.posted('morning').map((note) => note.body);

  expect(bodies[3]).not.toContain('usual');
  expect(bodies[5]).toContain('You scrolled 20.0 m. That is 33% less than your usual 30.0 m.');
  expect(bodies[6]).toBe(
    'You scrolled 5.0 m. Late on Tuesday night: not tracked. First hour awake: no wake detected. ' +
      'Only part of this day was tracked. Tracking has stopped. Tap to fix it.',
  );
  expect(phone.posted('midnight').at(-1).body).toBe(
    'This day was not tracked. Tracking has stopped. Tap to fix it.',
  );
});
