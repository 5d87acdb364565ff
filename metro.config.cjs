const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

// A module is evaluated on first use, which keeps launch short.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Transforms inline these settings and, for a DOM component, this folder's path. Metro's cache notices neither, and
// every checkout on a machine shares it.
const publicSettings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
config.cacheVersion += JSON.stringify([__dirname, publicSettings.sort()]);

module.exports = config;
