import { readFileSync, writeFileSync } from 'node:fs';
import { createPhone, FEED } from '../support/phone.js';

async function makeNewer(phone) {
  const db = await phone.openDatabase();
  await db.execAsync('PRAGMA user_version = 999');
  await db.closeAsync();
}
const damage = (phone) =>
  writeFileSync(phone.databasePath, readFileSync(phone.databasePath).fill(7, 0, 200));

describe.each([
  ['newer-database', makeNewer],
  ['damaged-database', damage],
])('a %s', (problem, spoil) => {
  async function spoiledPhone() {
    const phone = await createPhone();
    await phone.scroll(100);
    await phone.tracker.tick();
    await phone.reboot();
    const sound = readFileSync(phone.databasePath);
    await spoil(phone);
    return { phone, sound };
  }

  test('is explained and kept, and what is recorded meanwhile waits for it', async () => {
    const { phone, sound } = await spoiledPhone();
    const spoiled = readFileSync(phone.databasePath);
    await phone.scroll(20);
    await phone.tracker.runInBackground();
    expect((await phone.tracker.tick()).problem).toBe(problem);
    await expect(phone.day('2027-01-06')).rejects.toThrow('Your history');
    expect((await phone.tracker.lifetime()).allTimeMm).toBe(100);
    expect(readFileSync(phone.databasePath).equals(spoiled)).toBe(true);

    writeFileSync(phone.databasePath, sound);
    expect((await phone.tracker.tick()).problem).toBeNull();
    expect((await phone.tracker.lifetime()).allTimeMm).toBe(120);
  });

  test('does not stand in the way of excluding an app or of starting afresh', async () => {
    const { phone } = await spoiledPhone();
    await phone.tracker.saveSettings({ excludedPackages: [FEED] });
    expect(JSON.parse(phone.recorderFiles.orders).excludedPackages).toEqual([FEED]);
    await phone.tracker.deleteAllData();
    expect((await phone.tracker.tick()).problem).toBeNull();
    expect((await phone.tracker.lifetime()).allTimeMm).toBe(0);
  });
});
