const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const ignoredDirectories = ['server', 'build', 'test-results', 'screenshots'];

/** Matches every file in `directory` but the OpenAPI document, against which the app checks stored responses. */
function toPrefixPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(
    `^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}(?!openapi\\.json$)`,
  );
}

const defaultConfig = getDefaultConfig(__dirname);
const { assetExts, sourceExts } = defaultConfig.resolver;

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: ignoredDirectories.map(toPrefixPattern),
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
  },
  // Both are for src/services/bundledFigures.ts.
  transformer: {
    babelTransformerPath: require.resolve('./scripts/svg-transformer'),
    unstable_allowRequireContext: true,
  },
});
