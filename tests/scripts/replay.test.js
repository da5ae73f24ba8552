import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { scratchFolder } from '../support/platform.js';
import { traceFile } from '../support/replayText.js';

const TRACE = resolve('tests/fixtures/cases/browser-reports-twice.jsonl');
const replay = (...args) =>
  spawnSync(process.execPath, ['scripts/replay.js', ...args], { encoding: 'utf8' });

test('prints the totals of a trace as one JSON object', () => {
  const { status, stdout, stderr } = replay(TRACE, '--batch', '2');
  expect([status, stderr]).toEqual([0, '']);
  const mm = expect.closeTo(51.2, 1);
  expect(JSON.parse(stdout)).toMatchObject({
    allTimeMm: mm,
    skippedLines: 0,
    days: [{ date: '2027-01-06', totalMm: mm, wakeTs: null, roastTier: 0, typingSeconds: 0 }],
    apps: [{ date: '2027-01-06', packageName: 'com.example.feed', distanceMm: mm }],
  });
});

test('reads a journal folder in the order of its numbers', () => {
  const folder = scratchFolder();
  const lines = readFileSync(TRACE, 'utf8').split('\n');
  writeFileSync(join(folder, '9.jsonl'), lines.slice(0, 3).join('\n'));
  writeFileSync(join(folder, '10.jsonl'), lines.slice(3).join('\n'));
  expect(replay(folder).stdout).toBe(replay(TRACE).stdout);
});

test('an empty trace has no distance', () => {
  expect(JSON.parse(replay(traceFile('')).stdout)).toMatchObject({ allTimeMm: 0, days: [] });
});

test.each([
  ['no trace', () => [], 'usage'],
  ['a missing trace', () => ['nowhere.jsonl'], 'cannot read nowhere.jsonl: no such file'],
  ['a folder without a journal', () => [scratchFolder()], 'holds no journal files'],
  ['a picture', () => [resolve('assets/icon.png')], 'a trace is UTF-8 JSON Lines'],
  ['settings that are not JSON', () => [TRACE, '--settings', '{'], 'bad --settings'],
  ['a wrong setting', () => [TRACE, '--settings', '{"lateEnd":"5"}'], 'lateEnd must be HH:mm'],
  ['a batch of none', () => [TRACE, '--batch', '0'], '--batch must be'],
  ['an unknown option', () => [TRACE, '--fast'], "Unknown option '--fast'"],
])('%s gets a one-line error', (_, args, message) => {
  const { status, stdout, stderr } = replay(...args());
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(/^replay: .+\n$/);
  expect(stderr).toContain(message);
});
