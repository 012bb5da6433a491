const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite and the QR decoder ship as WebAssembly files.
config.resolver.assetExts.push('wasm');

module.exports = config;
