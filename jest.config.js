const ESM_PACKAGES = [
  'clipper2-ts',
  'flatbush',
  'flatqueue',
  'kdbush',
  'p-queue',
  'p-timeout',
  'polylabel',
  'supercluster',
  'tinyqueue',
];
const REACT_NATIVE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'standard-navigation',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${[...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')})`,
];

/** p-queue starts each task in a microtask, which must run although the timers are fake. */
const fakeTimers = { doNotFake: ['queueMicrotask'] };

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      transformIgnorePatterns,
      fakeTimers,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/__tests__/support/setupCleanup.ts',
        '<rootDir>/__tests__/support/setupNative.ts',
      ],
      transformIgnorePatterns,
      fakeTimers,
    },
  ],
};
