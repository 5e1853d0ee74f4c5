const { createHash } = require('node:crypto');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('./app.config');
const { expo } = require('./app.json');

// The web bundle has the app's settings written into it, and Metro's cache does not know that.
const settings = JSON.stringify(appConfig({ config: expo }));

module.exports = {
  ...getDefaultConfig(__dirname),
  cacheVersion: createHash('sha256').update(settings).digest('hex'),
};
