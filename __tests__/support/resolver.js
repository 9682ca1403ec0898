const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/**
 * Jest loads a package's `main` field, whereas Metro prefers `react-native`. The `main` builds of
 * these packages were compiled with an old JSX transform, or in a form that has no worklets.
 */
const SOURCE_PACKAGE_PATTERN = /^react-native-(draggable-flatlist|gesture-handler)(\/|$)/;

function selectSourceEntry(manifest) {
  return { ...manifest, main: manifest['react-native'] ?? manifest.main };
}

module.exports = (request, options) =>
  resolveWithReanimated(
    request,
    SOURCE_PACKAGE_PATTERN.test(request)
      ? { ...options, packageFilter: selectSourceEntry }
      : options,
  );
