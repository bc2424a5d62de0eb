const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.spec.ts', '**/*.spec.tsx', 'test/**', 'e2e/**'];
const FOUNDATION_MODULES = ['api', 'input', 'services', 'store', 'sync', 'theme', 'time'];

module.exports = defineConfig([
  { ignores: ['lib/api/generated/', 'server/', '.cache/', '**/.expo/', '**/dist/'] },
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['app', 'components', 'lib', 'index.ts', 'registerApp.tsx'],
              from: ['dev', 'test', 'e2e', 'benchmarks', 'scripts'],
            },
            { target: ['components', 'lib'], from: 'app' },
            { target: 'lib', from: 'components' },
            {
              target: FOUNDATION_MODULES.map((name) => `lib/${name}`),
              from: 'lib',
              except: FOUNDATION_MODULES,
            },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'minisearch', '@expo/vector-icons', '@expo-google-fonts/inter'].map(
          (name) => ({
            name,
            message: 'Import by path: the package root adds every module to the bundle.',
          }),
        ),
      ],
    },
  },
  { files: ['benchmarks/**'], rules: { 'no-restricted-imports': 'off' } },
]);
