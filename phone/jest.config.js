export default {
  rootDir: '..',
  roots: ['<rootDir>/phone'],
  testMatch: ['**/*.test.js'],
  testTimeout: 120_000,
  fakeTimers: { enableGlobally: true },
  transform: { '\\.js$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
};
