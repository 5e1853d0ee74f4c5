import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// Imports run one way: a layer may use its own and the ones after it.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['offline'],
  ['api', 'device'],
  ['utils'],
  ['locales'],
];
const inApp = (folders) => folders.map((folder) => `./mobile/${folder}`);
const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: inApp(layer),
    from: inApp(APP_LAYERS.slice(0, index + 1).flat()),
  })),
  { target: './rules', from: ['./mobile', './server'] },
  { target: './mobile', from: './server' },
  { target: './server', from: './mobile' },
];

// Node and browsers have these, so no test would miss them.
const NOT_ON_PHONES = [
  ...['toSorted', 'throwIfAborted', 'AbortSignal.abort', 'crypto.randomUUID', 'crypto.subtle'],
  ...['Intl.DisplayNames', 'Intl.ListFormat', 'Intl.RelativeTimeFormat', 'Intl.Segmenter'],
];

const TESTS = ['**/*.test.js', '**/testing/**', 'e2e/**'];

export default [
  { ignores: ['dist', 'data', 'demo-data', 'test-results', 'mobile/{.expo,ios,android}'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['*.js', '{server,scripts,bench,e2e}/**', 'mobile/{*.config.js,plugins/**}', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/**', '**/*.web.js', '**/*.web.test.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['mobile/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { __DEV__: 'readonly', process: 'readonly', require: 'readonly' },
    },
    settings: { react: { version: '19' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{mobile,rules}/**/*.js'],
    ignores: [...TESTS, '**/*.web.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...NOT_ON_PHONES.map((name) => {
          const [property, object] = name.split('.').reverse();
          return { object, property, message: 'A phone may not have it.' };
        }),
      ],
    },
  },
  {
    files: ['mobile/offline/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  {
    files: ['**/*.test.js', '**/testing/**'],
    plugins: { jest },
    languageOptions: { globals: globals.jest },
    rules: {
      'import/no-restricted-paths': 'off',
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', '**.expect', 'fc.assert'] },
      ],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/valid-expect': 'error',
    },
  },
];
