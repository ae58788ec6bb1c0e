const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Prefers a package's `react-native` field over `main`, as Metro does. */
function filterPackage(manifest) {
  if (manifest.name === 'react-native') {
    return { ...manifest, exports: undefined };
  }
  return typeof manifest['react-native'] === 'string'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, { ...options, packageFilter: filterPackage });
