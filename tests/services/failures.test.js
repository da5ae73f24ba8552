import { createPhone, DAY, FEED, intercept } from '../support/phone.js';

const failing = (object, method, isBroken, message = 'refused') =>
  intercept(object, (name, call) =>
    name === method && isBroken() ? Promise.reject(new Error(message)) : call(),
  );

test('a notifier that throws is logged and shown, though ticks go on counting', async () => {
  const phone = await createPhone({ settings: { midnightSummary: true } });
  let isBroken = true;
  const message = `cannot post "Feed" for ${FEED}`;
  await phone.restartApp({
    notifier: failing(phone.notifier, 'schedule', () => isBroken, message),
  });
  await phone.clock.advance(DAY);
  await phone.scroll(100);

  expect([(await phone.tracker.tick()).problem, (await phone.tracker.tick()).problem]).toEqual([
    null,
    'background',
  ]);
  expect(await phone.allTimeMm()).toBe(100);
  expect([...new Set(phone.logged)]).toEqual(['background failed: Error: cannot post … for …']);

  isBroken = false;
  expect((await phone.tracker.tick()).problem).toBeNull();
  expect(phone.posted('midnight')).toHaveLength(1);
});

test('a failed label lookup does not stop counting, and the label follows later', async () => {
  const phone = await createPhone();
  let isBroken = true;
  await phone.restartApp({ recorder: failing(phone.recorder, 'appLabels', () => isBroken) });
  const label = async () => (await phone.tracker.today()).apps[0].appLabel;
  await phone.scroll(100);
  expect([await phone.allTimeMm(), await label()]).toEqual([100, FEED]);
  expect(phone.logged).toEqual(['labels failed: Error: refused']);

  isBroken = false;
  await phone.tracker.resume();
  expect(await label()).toBe('Feed');
});

test('a failed status call is reported, and is not taken for an outage', async () => {
  const phone = await createPhone();
  await phone.restartApp({ recorder: failing(phone.recorder, 'status', () => true) });
  await phone.clock.advance(DAY);
  expect(await phone.tracker.tick()).toMatchObject({ service: 'unknown', coverage: 'full' });
});

describe('deleting all data', () => {
  test.each([
    ['notifier', 'cancelAll'],
    ['keyValues', 'removeItem'],
  ])('is finished later if %s.%s fails, and spares what is new', async (part, method) => {
    const phone = await createPhone({ settings: { midnightSummary: true } });
    await phone.liveDays([5]);
    await phone.notifier.post({ id: 'plain' });
    let isBroken = true;
    await phone.restartApp({ [part]: failing(phone[part], method, () => isBroken) });

    expect(await phone.tracker.deleteAllData()).toBe(false);
    await phone.scroll(70);
    expect(await phone.allTimeMm()).toBe(70);

    isBroken = false;
    expect(await phone.tracker.tick()).toMatchObject({ problem: null, loss: null });
    expect([await phone.allTimeMm(), phone.notifier.showing()]).toEqual([70, []]);
  });

  test('rejects only while the history is still there', async () => {
    const phone = await createPhone();
    await phone.liveDays([5]);
    await phone.tracker.tick();
    await phone.restartApp({ deleteDatabase: () => Promise.reject(new Error('refused')) });
    await expect(phone.tracker.deleteAllData()).rejects.toThrow('refused');
    expect(await phone.allTimeMm()).toBe(5000);
  });
});
