/** Metro's transformer, which reuses the first platform's result where the second would be equal. */
const { FileStore, stableHash } = require('metro-cache');
const metroTransformer = require('metro-transform-worker');

const store = new FileStore({ root: process.env.SHARED_TRANSFORM_DIRECTORY });

/** Metro reads the platform only to choose asset files and to inline `Platform.OS` and `.select`. */
function isPlatformSpecific(source, options) {
  return options.type === 'asset' || source.includes('Platform');
}

async function transform(config, projectRoot, filePath, source, options) {
  if (isPlatformSpecific(source, options)) {
    return metroTransformer.transform(config, projectRoot, filePath, source, options);
  }
  const key = stableHash([filePath, source.toString(), { ...options, platform: null }]);
  let result = await store.get(key);
  if (!result) {
    result = await metroTransformer.transform(config, projectRoot, filePath, source, options);
    await store.set(key, result);
  }
  return result;
}

module.exports = { getCacheKey: metroTransformer.getCacheKey, transform };
