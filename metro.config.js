const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The extension of every file in generated/.
config.resolver.assetExts.push('bin');

module.exports = config;
