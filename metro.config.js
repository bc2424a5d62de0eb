const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// React Native's defaults. Babel then compiles ES modules, as it does under Jest, and the bytecode
// is smaller than with Expo's module transform. See docs/bundle.md.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
