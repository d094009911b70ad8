const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// The only build hook that knows both the platform and the mode.
config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
  if (!options.dev && options.platform !== 'web' && !process.env.PUBLIC_URL) {
    throw new Error(
      `A release build for ${options.platform} requires PUBLIC_URL, the server's address.`,
    );
  }
  return getTransformOptions(entryFiles, options, getDependencies);
};

module.exports = config;
