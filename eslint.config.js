const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A feature may import only the features before it, which rules out cycles between features. */
const FEATURE_ORDER = [
  'legal',
  'safety',
  'auth',
  'sync',
  'subscription',
  'coach',
  'health',
  'memory',
  'checkin',
  'goals',
  'calendar',
  'suggestions',
  'experiments',
  'insights',
  'alarm',
  'notifications',
  'journal',
  'onboarding',
  'applock',
  'settings',
];

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**', 'benchmarks/**'];

const importZones = [
  { target: ['./index.js', './src', './functions', './modules'], from: ['./dev', './test'] },
  { target: './src', from: './functions', except: ['./src/domain', './node_modules'] },
  { target: './functions', from: './src' },
  { target: './functions/src/domain', from: './functions/src', except: ['./domain'] },
  { target: './src/features', from: './src/navigation' },
  {
    target: ['./src/shared', './src/storage', './src/services'],
    from: ['./src/features', './src/navigation'],
  },
  ...FEATURE_ORDER.map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: FEATURE_ORDER.slice(0, index + 1).map((name) => `./${name}`),
  })),
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.build/',
    'android/',
    'ios/',
    'test-results/',
    'dev/functions/watched-source/',
  ]),
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    settings: {
      'import/resolver': { typescript: { project: 'jsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 250],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@morrow}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['src/**', 'functions/src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'DisplayNames' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'Segmenter' },
        ].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement this built-in.' })),
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
