const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Dictionary shards are JSON, but Metro would inline a .json file into the bundle.
config.resolver.assetExts.push('dict');

module.exports = config;
