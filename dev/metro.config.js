const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The server's virtual environment holds tens of thousands of files that Metro need not watch.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]\.[\w-]+[\\/]/].flat();

module.exports = config;
