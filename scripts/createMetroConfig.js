const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro config that the production and sample entry points share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    // inlineRequires evaluates each module at its first use instead of at start-up.
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
