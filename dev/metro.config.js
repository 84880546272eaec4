const { dirname } = require('node:path');

const { createMetroConfig } = require('../scripts/createMetroConfig');

module.exports = { ...createMetroConfig(__dirname), watchFolders: [dirname(__dirname)] };
