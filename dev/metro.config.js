const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const PAGES = {
  '/': '/assets/dev/preview/index.html',
  '/app': '/assets/dev/preview/app.html',
};

/** Bundles the app for the browser preview, with react-native-web as the renderer. */
module.exports = mergeConfig(phoneConfig, {
  projectRoot: path.dirname(__dirname),
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  server: {
    rewriteRequestUrl: url => PAGES[url.split('?')[0]] ?? url,
  },
});
