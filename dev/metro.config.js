const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
// `dict` is a dictionary shard, and `wasm` is the preview's SQLite.
config.resolver.assetExts.push('dict', 'wasm');

module.exports = config;
