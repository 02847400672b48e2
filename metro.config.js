const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const ignoredDirectories = ['server', 'build', 'test-results', 'screenshots'];

function toPrefixPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: ignoredDirectories.map(toPrefixPattern) },
});
