const os = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// The default is a single worker on a two-core machine.
config.maxWorkers = os.availableParallelism();
// Compression is the slowest part of minifying, and this build is only served locally.
config.transformer.minifierConfig.compress = false;

module.exports = config;
