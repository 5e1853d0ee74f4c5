const os = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');
const { expo } = require('./app.json');

const config = getDefaultConfig(__dirname);

// On the web, expo-constants has the app's settings written into it, and Metro's cache does not
// know that. The settings change with each commit, so only that module is left out of the cache.
const holdsSettings = ({ output }) => output.some(({ data }) => data.code.includes(expo.slug));
const withoutSettings = (store) => ({
  get: (key) => store.get(key),
  set: async (key, module) => holdsSettings(module) || store.set(key, module),
  clear: () => store.clear(),
});

module.exports = {
  ...config,
  // Every checkout on the machine uses one cache, and a compiled DOM component holds its full path.
  cacheVersion: __dirname,
  cacheStores: config.cacheStores.map(withoutSettings),
  // Metro leaves a core spare, which is half of a small machine.
  maxWorkers: Math.min(os.availableParallelism(), 8),
};
