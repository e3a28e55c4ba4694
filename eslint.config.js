const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const AXIOS_IMPORTS = { group: ['axios'], message: 'Use apiClient from src/api.' };
const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'The released app cannot depend on development code.',
};
const NATIVE_MODULE_IMPORTS = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-linear-gradient',
    '!expo-status-bar',
    '@react-native-community/*',
    'react-native-compressor',
    'react-native-share',
  ],
  message: 'Use an adapter from src/device through useDevice().',
};
const INTERFACE_IMPORTS = {
  group: ['**/components/**', '**/screens/**'],
  message: 'Hooks and logic cannot depend on components or screens.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig([
  globalIgnores([
    'server',
    'dist',
    'android',
    'ios',
    '**/.expo',
    'playwright-report',
    'test-results',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  { rules: { curly: 'error' } },
  restrictImports(
    ['App.js', 'index.js', 'src/**'],
    [AXIOS_IMPORTS, DEV_IMPORTS, NATIVE_MODULE_IMPORTS],
  ),
  restrictImports(
    ['src/{constants,hooks,push,reminders,schemas,scrapbook,services,stores,uploads,utils}/**'],
    [AXIOS_IMPORTS, DEV_IMPORTS, INTERFACE_IMPORTS, NATIVE_MODULE_IMPORTS],
  ),
  restrictImports(['src/api/**'], [DEV_IMPORTS, INTERFACE_IMPORTS, NATIVE_MODULE_IMPORTS]),
  restrictImports(['src/device/**'], [AXIOS_IMPORTS, DEV_IMPORTS]),
  {
    files: ['App.js', 'index.js', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
    },
  },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', 'e2e/**', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
