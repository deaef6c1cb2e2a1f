const { getDefaultConfig } = require('expo/metro-config');

/** Expo's configuration for one Expo root, with each module evaluated at its first use and not at launch. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
