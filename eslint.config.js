const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/__tests__/**'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig(
  globalIgnores(['app/assets/dictionary', '**/dist', 'ios', 'android', '**/.expo']),
  expoConfig,
  {
    // TypeScript and dependency-cruiser check imports; these rules would parse every library again.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js', 'dev/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'playwright.config.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: TEST_FILES,
    // A jest.mock factory can load a module only with require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['app/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { property: 'toSorted', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
      ],
    },
  },
);
