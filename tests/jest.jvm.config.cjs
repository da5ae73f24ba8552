const [core] = require('../jest.config.cjs').projects;

module.exports = {
  ...core,
  displayName: 'jvm',
  rootDir: '..',
  testMatch: ['<rootDir>/tests/jvm/*.test.js'],
  testTimeout: 300_000,
};
