// The fake device reports the same zone, so no test depends on the machine's.
process.env.TZ = 'Europe/London';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test', '<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mockLibraries.js'],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/checkControls.js',
    '<rootDir>/test/support/resetState.js',
  ],
  clearMocks: true,
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
