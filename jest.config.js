const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'pbf|@mapbox|rbush|quickselect';
const NATIVE_SOURCE_PACKAGES = '@shopify|@gorhom|phosphor-react-native|@reduxjs|immer|react-redux|lru-cache';

const sharedConfig = {
  clearMocks: true,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  roots: ['<rootDir>/tests'],
  // Reading a global is slow in Jest's sandbox, and reducers and selectors read these on every action.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/limitStackTraces.js'],
};

const createScreenProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/tests/support/screenEnvironment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/setUpScreenTests.js'],
  testMatch: ['<rootDir>/tests/**/*.test.tsx'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|${NATIVE_SOURCE_PACKAGES}|`),
  ),
});

// *.test.ts files are logic and pixel tests in Node; *.test.tsx files render screens.
module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: '<rootDir>/tests/support/nodeEnvironment.js',
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}|expo/virtual))`],
      setupFilesAfterEnv: [...sharedConfig.setupFilesAfterEnv, '<rootDir>/tests/support/setUpNodeTests.js'],
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
