// The suites that need the emulators: rules, Functions, operator commands and the app's stores.
export default {
  rootDir: '..',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ['/__tests__/'],
  testEnvironment: 'node',
  verbose: false,
  testTimeout: 120_000,
  transform: {
    '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }],
  },
  globalSetup: '<rootDir>/test/support/jest/startEmulators.js',
  globalTeardown: '<rootDir>/test/support/jest/stopEmulators.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/prepareFile.js'],
};
