const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const DIRECTORIES_WITHOUT_MODULES = ['.local', 'android', 'ios', 'server', 'vendor'];

function createDirectoryPattern(directoryName) {
  const escapedPath = path.join(__dirname, directoryName).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    blockList: DIRECTORIES_WITHOUT_MODULES.map(createDirectoryPattern),
  },
  transformer: {
    // The default is an absolute path, which enters the transform cache's key. With the module's
    // name, every checkout on a machine shares one cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
