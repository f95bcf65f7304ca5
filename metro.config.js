const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// The app knows a clock earlier than this to be wrong.
process.env.EXPO_PUBLIC_BUILD_DATE = new Date().toISOString().slice(0, 10);

// Compiled files hold each of these, yet Metro's cache, which the whole machine shares, is keyed by none.
config.cacheVersion = JSON.stringify([
  __dirname,
  process.env.EXPO_PUBLIC_BACKEND_URL,
  process.env.EXPO_PUBLIC_BUILD_DATE,
]);

// Only a debug build may use http://, so a release that named such a backend could never reach it.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryFiles, options, getDependenciesOf) => {
  const address = process.env.EXPO_PUBLIC_BACKEND_URL?.trim();
  if (address && !options.dev && options.platform !== 'web' && !/^https:\/\//i.test(address))
    throw new Error(`A release build needs an https:// address in EXPO_PUBLIC_BACKEND_URL, not ${address}`);
  return getTransformOptions(entryFiles, options, getDependenciesOf);
};

if (process.env.BENCH_BASELINE) config.resolver.resolveRequest = require('./bench/support/resolveBaseline');

module.exports = config;
