module.exports = {
  displayName: 'app',
  rootDir: '..',
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/tests/{acceptance,app}/**/*.test.{js,jsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
};
