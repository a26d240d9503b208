const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source and node_modules are in the parent directory.
config.watchFolders = [path.dirname(__dirname)];

// A production bundle inlines EXPO_PUBLIC_DEFAULT_SHOP, which Metro's own cache key omits.
config.cacheVersion = process.env.EXPO_PUBLIC_DEFAULT_SHOP ?? 'dev';

module.exports = config;
