/** The phone's Metro configuration, plus the `web` platform and page of the browser preview. */

const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const WEB_MODULES = {
  'react-native': 'react-native-web',
  [phoneConfig.transformer.assetRegistryPath]: 'react-native-web/dist/modules/AssetRegistry',
};

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
  };
  return context.resolveRequest(webContext, WEB_MODULES[moduleName] ?? moduleName, platform);
}

function renderPreviewPage() {
  const fontFaces = fs
    .readdirSync(path.resolve(__dirname, '../../ui/fonts'))
    .filter((fileName) => fileName.endsWith('.ttf'))
    .map(
      (fileName) =>
        `@font-face { font-family: '${path.parse(fileName).name}'; src: url('/assets/?unstable_path=../ui/fonts/${fileName}'); }`,
    );
  return fs
    .readFileSync(path.join(__dirname, 'preview/index.html'), 'utf8')
    .replace('/* FONT_FACES */', fontFaces.join('\n'))
    .replace('API_URL', process.env.API_URL);
}

function enhanceMiddleware(metroMiddleware) {
  return (request, response, next) => {
    // A debug build loads its bundle only after this answer, which `metro serve` does not give.
    if (request.url === '/status') {
      return response.end('packager-status:running');
    }
    if (!request.headers.accept?.startsWith('text/html')) {
      return metroMiddleware(request, response, next);
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(renderPreviewPage());
  };
}

module.exports = mergeConfig(phoneConfig, {
  resolver: { platforms: ['android', 'ios', 'web'], resolveRequest },
  transformer: { publicPath: '/assets/?unstable_path=.' },
  server: { enhanceMiddleware },
});
