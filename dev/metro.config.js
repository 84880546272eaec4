const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');

module.exports = { ...getDefaultConfig(__dirname), watchFolders: [dirname(__dirname)] };
