module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/cluster/*.test.ts'],
  sandboxInjectedGlobals: ['Math', 'Infinity'],
  testTimeout: 180_000,
};
