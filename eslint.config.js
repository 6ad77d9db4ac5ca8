const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Top to bottom. A layer may import only from itself and those below it.
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components', 'hooks', 'context', 'store', 'types', 'utils', 'theme', 'locales'],
  ['database', 'device'],
  ['domain'],
].map((folders) => folders.map((folder) => `./app/${folder}`));

const TESTS = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  { settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] } },
  {
    files: ['*.js', 'test/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'react/jsx-no-literals': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.slice(1).map((target, index) => ({
            target,
            from: LAYERS.slice(0, index + 1).flat(),
          })),
        },
      ],
      // The DOM's types declare these, so a forgotten import would pass the type check.
      'no-restricted-globals': [
        'error',
        'confirm',
        'alert',
        'location',
        'name',
        'open',
        'close',
        'status',
        'event',
      ],
    },
  },
  {
    files: ['app/features/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Platform', 'Text', 'Alert', 'Pressable', 'TouchableOpacity'],
          message: 'Use the shared components, and keep platform differences in app/device.',
        },
      ],
    },
  },
  {
    files: ['app/domain/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(@?react|@?expo|kysely|zustand)' }] }],
    },
  },
]);
