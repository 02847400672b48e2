const {
  transform,
  getCacheKey,
} = require('@react-native/metro-babel-transformer');

/** Metro's transformer, which also makes each `.svg` file a module that exports its text. */
module.exports = {
  getCacheKey,
  transform(file) {
    if (!file.filename.endsWith('.svg')) {
      return transform(file);
    }
    const svg = file.src.replace(/\s*\n\s*/g, ' ').trim();
    return transform({
      ...file,
      src: `module.exports = ${JSON.stringify(svg)};`,
    });
  },
};
