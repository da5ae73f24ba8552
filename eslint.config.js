import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** A folder may import from the folders after it, never from those before. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'storage', 'tracking', 'utils'];

export default defineConfig([
  globalIgnores(['android', 'dist', '.cache', '.expo']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.slice(1).map((layer, index) => ({
            target: layer,
            from: [...LAYERS.slice(0, index + 1), 'preview', 'scripts', 'tests'],
          })),
        },
      ],
    },
  },
  {
    files: ['*.cjs', 'plugins/**', 'scripts/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
