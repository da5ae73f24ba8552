import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sqliteFile } from '../../scripts/node/sqlite.js';
import { createLocalClock } from '../../services/platform/local/clock.js';
import { createLocalNotifier } from '../../services/platform/local/notifier.js';
import { createLocalRecorder } from '../../services/platform/local/recorder.js';

const root = mkdtempSync(join(tmpdir(), 'scroll-test-'));
afterAll(() => rmSync(root, { recursive: true, force: true }));

/** A new folder that is removed when the test file ends. */
export const scratchFolder = () => mkdtempSync(join(root, 'scratch-'));

/**
 * What services/platform.js exports, made of the local recorder and notifier, a clock that stands
 * still at `now` until it is moved, and a real SQLite file at `databasePath`.
 */
export function createTestPlatform({
  now = '2027-01-06T12:00Z',
  utcOffsetMinutes = () => 0,
  databasePath = join(scratchFolder(), 'test.db'),
} = {}) {
  const start = new Date(now).getTime();
  const clock = createLocalClock({ realNow: () => start, utcOffsetMinutes });
  const recorderFiles = {};
  const values = new Map();
  return {
    clock,
    recorder: createLocalRecorder(clock, recorderFiles),
    notifier: createLocalNotifier(clock),
    ...sqliteFile(databasePath),
    keyValues: {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => void values.set(key, value),
      removeItem: async (key) => void values.delete(key),
    },
    databasePath,
    recorderFiles,
    values,
  };
}
