const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// Compiled files hold both of these, yet Metro's cache, which the whole machine shares, is keyed by neither.
config.cacheVersion = JSON.stringify([__dirname, process.env.EXPO_PUBLIC_BACKEND_URL]);

if (process.env.BENCH_BASELINE) config.resolver.resolveRequest = require('./bench/support/resolveBaseline');

module.exports = config;
