// A Jest transformer that compiles each file once for both presets. Jest's own cache is per project.
const { createTransformer } = require('babel-jest');
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const writeFileAtomic = require('write-file-atomic');

function createBabelTransformer(platform) {
  return createTransformer({
    // What Metro tells the Babel preset for a phone build.
    caller: {
      name: 'metro',
      bundler: 'metro',
      platform,
      engine: 'hermes',
      supportsReactCompiler: true,
    },
    plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
  });
}

const TRANSFORMERS = {
  ios: createBabelTransformer('ios'),
  android: createBabelTransformer('android'),
};

/** Outside production, the Babel preset uses the platform only to inline `process.env.EXPO_OS`. */
function selectTransformer(source, { transformerConfig }) {
  return TRANSFORMERS[source.includes('EXPO_OS') ? transformerConfig.platform : 'ios'];
}

function getCacheKey(source, path, options) {
  // `configString` is the only part of the key that differs between the projects.
  const sharedOptions = { ...options, configString: options.config.rootDir };
  return selectTransformer(source, options).getCacheKey(source, path, sharedOptions);
}

function transformSource(source, path, options) {
  const cachePath = join(
    options.config.cacheDirectory,
    `${getCacheKey(source, path, options)}.json`,
  );
  if (options.config.cache && existsSync(cachePath))
    return JSON.parse(readFileSync(cachePath, 'utf8'));
  const result = selectTransformer(source, options).process(source, path, options);
  // Another worker may read the file at any moment.
  writeFileAtomic.sync(cachePath, JSON.stringify(result), { fsync: false });
  return result;
}

module.exports = { getCacheKey, process: transformSource };
