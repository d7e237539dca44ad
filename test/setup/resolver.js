const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

function filterPackage(manifest) {
  if (manifest.name === 'react-native') {
    // As the preset's own resolver does, so that its internal modules can be mocked.
    return { ...manifest, exports: undefined };
  }
  if (manifest.name === '@gorhom/bottom-sheet') {
    // As Metro does. The CommonJS build evaluates every lazy export of react-native.
    return { ...manifest, main: manifest['react-native'] };
  }
  return manifest;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, { ...options, packageFilter: filterPackage });
