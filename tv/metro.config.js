const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

const config = getDefaultConfig(__dirname);
const phonePackages = path.resolve(__dirname, '../node_modules') + path.sep;

config.watchFolders.push(path.resolve(__dirname, '../src'));
// Files in ../src would otherwise resolve the phone's packages, and with them a second React.
config.resolver.blockList.push(new RegExp(`^${escapeRegExp(phonePackages)}`));
config.resolver.nodeModulesPaths = [path.resolve(__dirname, 'node_modules')];

module.exports = config;
