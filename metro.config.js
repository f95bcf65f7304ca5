const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// Metro's cache is shared by the whole machine, and a compiled DOM component holds its absolute path.
config.cacheVersion = __dirname;

if (process.env.BENCH_BASELINE) config.resolver.resolveRequest = require('./bench/support/resolveBaseline');

module.exports = config;
