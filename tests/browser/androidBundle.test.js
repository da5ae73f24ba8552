import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { exportApp } from '../../scripts/builds.js';

test('the Android bundle builds, with its styles and without the stand-in', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'scroll-android-'));
  t.after(() => rm(folder, { recursive: true }));

  await exportApp('android', folder, '--no-bytecode', '--source-maps');

  const files = await readdir(folder, { recursive: true });
  const read = (ending) =>
    readFile(
      join(
        folder,
        files.find((file) => file.endsWith(ending)),
      ),
      'utf8',
    );
  const ownSources = JSON.parse(await read('.js.map'))
    .sources.map((source) => source.replaceAll('\\', '/'))
    .filter((source) => !source.includes('node_modules'));
  const matching = (pattern) => ownSources.filter((source) => pattern.test(source));

  assert.equal(matching(/app\/screens\/TodayScreen|scroll-observer\/index/).length, 2);
  assert.deepEqual(matching(/preview\/|\.web\.|platform\/local|scripts\/|tests\//), []);
  assert.ok((await read('.js')).includes('"--onHome":{light:'), 'The palette is missing.');
});
