/** babel-jest with one cache for both platforms. Jest's own cache is separate for each project. */
const fs = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest');

const babelTransformer = createTransformer();

function getCacheKey(source, filePath, options) {
  return babelTransformer.getCacheKey(source, filePath, { ...options, configString: '' });
}

function transformSource(source, filePath, options) {
  const cacheDirectory = path.join(options.config.cacheDirectory, 'shared-transforms');
  const cachePath = path.join(cacheDirectory, getCacheKey(source, filePath, options));
  if (fs.existsSync(cachePath)) {
    return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
  }
  const result = babelTransformer.process(source, filePath, options);
  // The rename keeps another worker from reading a partly written file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  fs.mkdirSync(cacheDirectory, { recursive: true });
  fs.writeFileSync(temporaryPath, JSON.stringify(result));
  fs.renameSync(temporaryPath, cachePath);
  return result;
}

module.exports = { canInstrument: true, getCacheKey, process: transformSource };
