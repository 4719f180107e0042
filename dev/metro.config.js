const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The offset is inlined into the bundle, and Metro's cache key does not include it.
config.cacheVersion = `port-offset-${process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0}`;

module.exports = config;
