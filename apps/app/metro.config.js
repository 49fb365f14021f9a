const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// Only the browser build of jschardet does without Node's zlib.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'jschardet' ? { ...context, unstable_conditionNames: ['browser'] } : context,
    name,
    platform,
  );

module.exports = config;
