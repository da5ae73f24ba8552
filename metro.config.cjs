const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.cjs',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
