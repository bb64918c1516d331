const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '../src'));
// expo-sqlite, which phoneHost.ts imports, refers to a .wasm file when it is bundled for a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
