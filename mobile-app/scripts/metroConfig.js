const { getDefaultConfig } = require('expo/metro-config');

/** Metro's settings for either entry. With inline requires, a module runs when one of its names is first used. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
