const phoneProject = require('./test/setup/phoneProject');

module.exports = {
  // The first screen test in a worker transforms React Native from a cold cache.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...phoneProject,
      displayName: 'phone',
      testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/browser/'],
    },
    {
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      globalSetup: '<rootDir>/test/browser/startPreview.mjs',
      globalTeardown: '<rootDir>/test/browser/stopPreview.mjs',
      transform: { '\\.(ts|mjs)$': 'babel-jest' },
      transformIgnorePatterns: ['/node_modules/', 'Preview\\.mjs$'],
    },
  ],
};
