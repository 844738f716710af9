const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel converts the modules, as it does in Jest and by React Native's default. Expo's converter adds a getter for
// every export, which costs 0.2 MB of bytecode. `inlineRequires` keeps Expo's default.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
