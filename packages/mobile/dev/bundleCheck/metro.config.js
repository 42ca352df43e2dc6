/** The phone's Metro configuration, for `npm run check:bundles`. */
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

module.exports = mergeConfig(phoneConfig, {
  transformerPath: require.resolve('./sharedTransformer'),
});
