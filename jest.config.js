// These packages publish ES modules or Flow, which Jest can't load untransformed.
const TRANSFORMED_PACKAGES = [
  '@bugsnag/',
  '@noble/',
  '@react-native',
  '@react-navigation/',
  '@scure/',
  'react-native',
  'standard-navigation/',
  'uuid/',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test/app'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/app/mockNativeModules.ts',
    '<rootDir>/test/app/mockDeviceModules.ts',
    '<rootDir>/test/app/removeNodeOnlyApis.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/app/resetAppState.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  fakeTimers: { enableGlobally: true },
  clearMocks: true,
};

module.exports = {
  projects: [
    { ...sharedConfig, displayName: 'ios' },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['**/phoneEntry.test.tsx'],
    },
  ],
  // The first render of a file also transforms React Native's lazy imports.
  testTimeout: 120_000,
};
