import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { exportBundle } from '../../scripts/builds.js';
import { runHeadless } from '../../scripts/node/headless.js';

const STAND_IN = /preview\/|\.web\.|platform\/local\/|scripts\/|tests\//;
const OF_SCREENS =
  /^\/(app|components|hooks)\/|reanimated|worklets|gesture-handler|react-navigation|react-query|gorhom|gifted-charts|css-interop|ReactFabric/;

const ownSources = ({ map }) => map.sources.filter((source) => !source.includes('node_modules'));
const matching = (sources, pattern) => sources.filter((source) => pattern.test(source));

let bundle;
before(async () => (bundle = await exportBundle('android')));

test('the Android bundle builds, with its styles and without the stand-in', () => {
  const sources = ownSources(bundle);
  assert.equal(matching(sources, /app\/screens\/TodayScreen|scroll-observer\/index/).length, 2);
  assert.deepEqual(matching(sources, STAND_IN), []);
  assert.ok(bundle.code.includes('"--onHome":{light:'), 'The palette is missing.');
});

test('that guard catches the stand-ins in a bundle that has them', async () => {
  const caught = matching(ownSources(await exportBundle('web')), STAND_IN).join();
  for (const part of ['local/recorder', 'local/clock', 'local/notifier', 'preview/Feed']) {
    assert.ok(caught.includes(part), part);
  }
});

test('a headless start sends its summary, loads no screen and leaves nothing running', async () => {
  const { modules, pending, posted, logged } = await runHeadless(bundle);

  assert.match(posted[0].body, /^You scrolled 50 cm\./);
  assert.deepEqual(logged, ['[ScrollDistance] midnight summary for 2027-01-06 sent']);
  assert.notDeepEqual(matching(bundle.map.sources, OF_SCREENS), []);
  assert.deepEqual(matching(modules, OF_SCREENS), []);
  assert.ok(modules.length <= 350, `${modules.length} modules were loaded.`);
  assert.equal(pending, 0);
});
