import { readTotals } from '../../scripts/node/replayTrace.js';
import { createDatabase } from '../../storage/database.js';
import { createPhone, DAY, FEED, HOUR, intercept, NOTES } from '../support/phone.js';

const fileOf = (text) => ({ size: text.length, text: async () => text });
const restore = async ({ tracker }, text) =>
  tracker.restore(await tracker.planRestore(fileOf(text)));

async function everything(phone) {
  await phone.tracker.tick();
  const database = createDatabase(phone);
  const totals = await database.run(readTotals);
  await database.close();
  return { ...totals, settings: await phone.tracker.settings() };
}

/** The 1st to the 6th, with a late night, an outage on the 4th, and some settings. */
async function oldPhone() {
  const settings = { units: 'imperial', excludedPackages: ['com.bank'], welcomed: true };
  const phone = await createPhone({ now: '2027-01-01T01:00Z', settings });
  await phone.liveDays([1, 2]);
  await phone.scroll(3000, NOTES);
  phone.recorder.setService('off');
  await phone.clock.advance(2 * DAY);
  phone.recorder.setService('running');
  await phone.liveDays([5]);
  await phone.scroll(6000);
  return { phone, ...(await phone.tracker.makeBackup()) };
}

test('an empty phone gets every day, app and setting, and the file holds no raw event', async () => {
  const { phone, name, text } = await oldPhone();
  const fresh = await createPhone({ service: 'off', apps: [], settings: { welcomed: true } });
  await restore(fresh, text);

  expect(await everything(fresh)).toEqual(await everything(phone));
  expect(await fresh.tracker.lifetime()).toEqual({
    allTimeMm: 17_000,
    firstTrackedDate: '2027-01-01',
  });
  expect(name).toBe('scroll-distance-2027-01-06.json');
  expect(Object.keys(JSON.parse(text))).toEqual(['format', 'version', 'settings', 'apps', 'days']);
  expect(text).not.toMatch(/deltaPx|startTs|calibrations/);
});

test("it says what it adds, keeps the phone's own days and exclusions, and is the same when repeated", async () => {
  const { text } = await oldPhone();
  const phone = await createPhone({
    now: '2027-01-06T02:00Z',
    settings: { excludedPackages: [NOTES] },
  });
  await phone.scroll(700);
  await phone.tracker.tick();

  expect(await phone.tracker.planRestore(fileOf(text))).toMatchObject({
    dates: ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-05'],
    distanceMm: 11_000,
    patch: { units: 'imperial', excludedPackages: [NOTES, 'com.bank'] },
  });
  await restore(phone, text);
  const once = await everything(phone);
  expect(once.days.map((day) => day.totalMm)).toEqual([0, 1000, 2000, 3000, 0, 5000, 700]);
  expect(once.allTimeMm).toBe(11_700);

  expect(await phone.tracker.planRestore(fileOf(text))).toMatchObject({ dates: [], patch: {} });
  await restore(phone, text);
  expect(await everything(phone)).toEqual(once);
  await phone.clock.advance(HOUR);
  await phone.scroll(1, FEED);
  expect(await phone.allTimeMm()).toBe(11_701);
});

test.each(['INTO dayStat', 'INTO lifetime'])('a failure at %s changes nothing', async (step) => {
  const { text } = await oldPhone();
  const phone = await createPhone({ service: 'off' });
  const before = await everything(phone);
  const failing = (_name, call, [sql]) =>
    sql?.includes(step) ? Promise.reject(new Error('database or disk is full')) : call();
  await phone.restartApp({
    openDatabase: async () => intercept(await phone.openDatabase(), failing),
  });

  await expect(restore(phone, text)).rejects.toThrow('full');
  expect(await everything(phone)).toEqual(before);
});

describe('a file', () => {
  let saved;
  beforeAll(async () => (saved = (await oldPhone()).text));
  const edited = (edit) => () => {
    const json = JSON.parse(saved);
    edit(json);
    return JSON.stringify(json);
  };

  test.each([
    ['that is empty', () => '', 'not saved by'],
    ['of other JSON', () => '{"days":[]}', 'not saved by'],
    ['of null', () => 'null', 'not saved by'],
    ['cut short', () => saved.slice(0, -40), 'cut short'],
    ['from a newer version', edited((json) => (json.version += 1)), 'newer version'],
    ['with a date twice', edited((json) => json.days.push(json.days[1])), 'damaged'],
    [
      'with a date that does not exist',
      edited((json) => (json.days[0].date = '2027-02-30')),
      'damaged',
    ],
    ['with a negative distance', edited((json) => (json.days[1].distanceUm = -1)), 'damaged'],
    ['over the limit', () => ' '.repeat(20_000_001), 'over 20 MB'],
  ])('%s is refused', async (_, text, message) => {
    await expect(restore(await createPhone(), text())).rejects.toThrow(message);
  });

  test('that an editor has saved again reads like a clean one', async () => {
    const phone = await createPhone({ service: 'off' });
    const text = JSON.stringify(JSON.parse(saved), null, 2).replaceAll('\n', '\r\n');
    await restore(phone, `\uFEFF${text}\r\n\r\n`);
    expect(await phone.allTimeMm()).toBe(17_000);
  });
});
