const { getDefaultConfig } = require('expo/metro-config');
const { readdirSync } = require('node:fs');
const { join, resolve } = require('node:path');

/** Their modules evaluate all imports at once, so that `useScreenPreload` prepares the player. */
const EAGER_DIRECTORIES = [
  'components/player',
  'node_modules/react-native-gesture-handler',
  'node_modules/react-native-reanimated',
];

function listAbsolutePaths(directory) {
  const absoluteDirectory = resolve(__dirname, '..', directory);
  return readdirSync(absoluteDirectory, { recursive: true }).map((path) =>
    join(absoluteDirectory, path),
  );
}

/** Returns the Metro config that the production and sample entry points share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const eagerPaths = EAGER_DIRECTORIES.flatMap(listAbsolutePaths);
  const blockList = Object.fromEntries(eagerPaths.map((path) => [path, true]));
  config.transformer.getTransformOptions = async () => ({
    // inlineRequires evaluates each module at its first use instead of at start-up.
    transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
  });
  config.transformer.minifierPath = require.resolve('./minifyWithSwc');
  // Skips a slow Babel pass that shortens the module wrapper's parameters, as the minifier does.
  config.transformer.optimizationSizeLimit = 0;
  return config;
}

module.exports = { createMetroConfig };
