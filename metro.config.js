const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const GENERATED_DIRECTORIES = ['.dev', 'dist'];

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

// Anchored to the project root, because packages have dist/ directories too.
const createDirectoryPattern = directory =>
  new RegExp(`^${escapeRegExp(path.join(__dirname, directory))}([\\\\/]|$)`);

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: GENERATED_DIRECTORIES.map(createDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
  },
});
