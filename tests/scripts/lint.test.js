import { spawnSync } from 'node:child_process';

const ESLINT = 'node_modules/eslint/bin/eslint.js';

test.each([
  ['tracking/planted.js', 'react-native', 'no-restricted-imports'],
  ['components/ui/Planted.jsx', '../../services/sharedTracker.js', 'no-restricted-imports'],
  ['app/planted.js', '../preview/apps.js', 'import/no-restricted-paths'],
])('%s may not import %s', (file, source, rule) => {
  const { stdout } = spawnSync(
    process.execPath,
    [ESLINT, '--stdin', '--stdin-filename', file, '--format', 'json'],
    { input: `import '${source}';\n`, encoding: 'utf8' },
  );
  expect(JSON.parse(stdout)[0].messages.map((message) => message.ruleId)).toEqual([rule]);
});
