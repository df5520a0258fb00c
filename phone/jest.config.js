export default {
  rootDir: '..',
  roots: ['<rootDir>/phone'],
  testMatch: ['**/*.test.js'],
  testTimeout: 120_000,
  transform: { '\\.js$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
};
