import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Each layer may import only from those after it.
const LAYERS = ['app', 'src/features', 'src/sync', 'src/storage', 'src/shared', 'core'];
const APP_LAYERS = LAYERS.slice(0, -1);
const FEATURES = readdirSync(new URL('src/features', import.meta.url));

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
    message: 'Imports point from app/ down to core/.',
  })),
  { target: LAYERS, from: 'server', message: 'The app and the server share only core/.' },
  { target: 'server', from: APP_LAYERS, message: 'The app and the server share only core/.' },
  ...FEATURES.map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: FEATURES.map((other) => (other === feature ? other : `${other}/index.js`)),
    message: 'Reach another feature through its index.js.',
  })),
];

// Node and browsers have these and Hermes does not, so no test would notice their use.
const missingOnPhones = [
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale', 'DurationFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
  ...['toSorted', 'groupBy', 'fromAsync', 'withResolvers', 'formatRange', 'formatToParts'].map((property) => ({
    property,
  })),
].map((rule) => ({ ...rule, message: 'Hermes lacks this.' }));

const syntaxMissingOnPhones = [
  // Array methods on an iterator, such as `map.values().filter(…)`.
  'MemberExpression[property.name=/^(map|flatMap|filter|find|some|every|reduce|forEach|take|drop|toArray)$/] > ' +
    'CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
].map((selector) => ({ selector, message: 'Hermes lacks this.' }));

export default [
  { ignores: ['dist/', '.expo/', '.cache/', '.data*/', 'ios/', 'android/', 'test-results/', '**/node_modules/'] },
  ...expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'jsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['app/**', 'src/**', 'core/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-properties': ['error', ...missingOnPhones],
      'no-restricted-syntax': ['error', ...syntaxMissingOnPhones],
      'import/no-nodejs-modules': 'error',
      'react/jsx-no-literals': ['error', { allowedStrings: ['·', '–'] }],
    },
  },
  {
    files: ['app/**', 'src/**', 'core/**'],
    ignores: ['**/*.test.js', '**/*.web.js'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage', 'crypto', 'Iterator'],
    },
  },
  {
    files: ['core/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }] },
  },
  {
    files: ['server/**', 'scripts/**', 'bench/**', 'e2e/**', 'test/**', '**/*.test.js', '*.cjs', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
  { files: ['**/*.test.js'], rules: { 'import/no-restricted-paths': 'off' } },
];
