const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release build inlines EXPO_PUBLIC_* into the cached modules. Unless the values are part of the
// cache key, a later build with other settings silently keeps the earlier ones.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort()
  .join();

module.exports = config;
