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
      // The React Native preset adds helpers, which a function sent to the page cannot reach.
      transform: {
        '\\.(ts|mjs)$': [
          'babel-jest',
          {
            configFile: false,
            plugins: [
              '@babel/plugin-transform-typescript',
              '@babel/plugin-transform-modules-commonjs',
            ],
          },
        ],
      },
      transformIgnorePatterns: ['/node_modules/', 'Preview\\.mjs$'],
    },
  ],
};
