import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import jestPlugin from 'eslint-plugin-jest';
import jsdocPlugin from 'eslint-plugin-jsdoc';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const UI_DIRECTORIES = ['navigation', 'screens', 'components', 'hooks'];
const LOGIC_DIRECTORIES = ['db', 'sync', 'auth', 'location', 'reference', 'formats', 'files'];
const APP_DIRECTORIES = [...UI_DIRECTORIES, ...LOGIC_DIRECTORIES];
const TEST_FILES = ['**/__tests__/**', 'conformance/**', 'e2e/bundles/**'];

const NATIVE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-asset',
  'expo-constants',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-keep-awake',
  'expo-location',
  'expo-secure-store',
  'expo-sensors',
  'expo-sharing',
  'expo-sqlite',
  'react-native-ble-plx',
  'react-native-maps',
  'react-native-pdf',
  'react-native-vision-camera',
  'react-native-webview',
];

// Node and the browser preview have these, so no test would show that Hermes and Expo's runtime lack them.
const HERMES_MESSAGE = 'This is not available on Hermes.';
const GLOBALS_MISSING_ON_HERMES = ['Buffer', 'crypto', 'document', 'DOMParser', 'Iterator', 'localStorage', 'Worker'];
const SYNTAX_MISSING_ON_HERMES = [
  'MemberExpression[property.name=/^(toSorted|fromAsync|throwIfAborted)$/]',
  'MemberExpression[property.name=/^(symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'NewExpression[callee.name="TextDecoder"][arguments.0][arguments.0.value!="utf-8"]',
];

// Imports run one way: screens → hooks → logic → domain. `target` may not import `from`.
const IMPORT_ZONES = [
  { target: [...APP_DIRECTORIES, 'App.js', 'domain', 'server', 'dev'], from: 'device' },
  { target: [...APP_DIRECTORIES, 'App.js', 'index.js', 'domain', 'server', 'device'], from: 'dev' },
  { target: [...APP_DIRECTORIES, 'App.js', 'domain', 'device'], from: 'server' },
  { target: ['domain', 'server'], from: APP_DIRECTORIES },
  { target: LOGIC_DIRECTORIES, from: UI_DIRECTORIES },
  { target: ['hooks'], from: ['screens', 'components'] },
  { target: ['components'], from: 'screens' },
];

export default defineConfig([
  globalIgnores(['assets/generated/', 'build/', 'dev/preview/dist/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    plugins: { jsdoc: jsdocPlugin },
    rules: {
      // These rules parse every imported package, and their resolver ignores a package's `exports` map.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^(?!\\.|@sedgeline/)'] }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
    settings: { 'import/ignore': ['node_modules/(?!@sedgeline)', '\\.json$'] },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
      'jsdoc/require-jsdoc': ['error', { publicOnly: true, enableFixer: false }],
    },
  },
  {
    files: APP_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: NATIVE_LIBRARIES }] },
  },
  {
    files: [...APP_DIRECTORIES, 'device', 'domain'].map((directory) => `${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_ON_HERMES.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...SYNTAX_MISSING_ON_HERMES.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['screens/form/**'],
    rules: {
      'no-restricted-properties': ['error', { property: 'formType', message: 'Put the difference in the template.' }],
    },
  },
  {
    files: ['{server,tools,bench,e2e,dev}/**', '*.config.{js,cjs}', ...TEST_FILES],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: [...TEST_FILES, 'dev/testing/**'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
]);
