const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// React Native's own defaults rather than Expo's: a module is evaluated on first use instead of at
// launch, and the bytecode is smaller.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
