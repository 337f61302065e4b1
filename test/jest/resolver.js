const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Picks the entry files that Metro picks: `react-native` before `main`. */
function filterPackage(manifest) {
  if (manifest.name === 'react-native') {
    // Its `exports` hide the internal modules that the Jest preset mocks.
    return {...manifest, exports: undefined};
  }
  return typeof manifest['react-native'] === 'string'
    ? {...manifest, main: manifest['react-native']}
    : manifest;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, {...options, packageFilter: filterPackage});
