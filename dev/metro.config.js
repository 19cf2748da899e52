const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const projectRoot = path.dirname(require.resolve('./package.json'));
const config = getDefaultConfig(projectRoot);

// src/ and node_modules/ are outside this project root.
config.watchFolders = [path.dirname(projectRoot)];
// sql.js loads its WebAssembly binary by URL.
config.resolver.assetExts.push('wasm');

module.exports = config;
