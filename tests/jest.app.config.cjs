const { transformIgnorePatterns } = require('jest-expo/android/jest-preset');

const [untransformed, ...others] = transformIgnorePatterns;

module.exports = {
  displayName: 'app',
  rootDir: '..',
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/tests/{acceptance,app}/**/*.test.{js,jsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.js'],
  // The chart's core is published as ES modules only.
  transformIgnorePatterns: [untransformed.replace('(?!(', '(?!(gifted-charts-core|'), ...others],
};
