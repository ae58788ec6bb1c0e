const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@likashefqet',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-freeze',
  'react-error-boundary',
  'standard-navigation',
  'p-timeout',
];

/** Jest settings that run code as the phone does, shared by the tests and the benchmarks. */
module.exports = {
  preset: '@react-native/jest-preset',
  // React's act and the test utilities flush through these, and would wait for ever on fake ones.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  resolver: '<rootDir>/test/setup/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/afterEnvironment.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};
