const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

// A module is evaluated on first use, which keeps launch short.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Builds inline these settings, but Metro's cache does not notice when one changes.
config.cacheVersion += JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort()
);

module.exports = config;
