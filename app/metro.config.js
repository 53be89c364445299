const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// By default, two cores would get one worker.
config.maxWorkers = Math.max(2, config.maxWorkers);

// expo-sqlite runs as WebAssembly on the web.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, so starting the app does not pay for screens that stay closed.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
