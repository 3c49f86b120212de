const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro watches only the project root (dev/) by default; App.js and app/ are in its parent directory.
config.watchFolders = [path.dirname(__dirname)];
// The preview imports nothing from these large directories, so Metro need not watch them.
config.resolver.blockList = [
  /[\\/](assets[\\/]tiles|tools[\\/]geodata|server[\\/]node_modules|test-results)[\\/]/,
];

module.exports = config;
