const WHOLE_APP_TESTS = '<rootDir>/__tests__/';

const wholeApp = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`${WHOLE_APP_TESTS}**/*.test.js`],
  setupFilesAfterEnv: [`${WHOLE_APP_TESTS}support/setup.js`],
});

export default {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      // Globals are slow to look up inside Jest's sandbox.
      sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'String'],
      testMatch: ['<rootDir>/*/**/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/phone/'],
      transform: { '\\.js$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
    },
    wholeApp('ios'),
    wholeApp('android'),
  ],
};
