const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const NON_APP_DIRECTORIES = [
  '.ci',
  'android',
  'ios',
  'screenshots',
  'server',
  'test-results',
  'tools',
];

const defaultConfig = getDefaultConfig(__dirname);
const {assetExts, sourceExts} = defaultConfig.resolver;

function matchDirectory(name) {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

/** The settings that the phone and the browser preview share. */
module.exports = mergeConfig(defaultConfig, {
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
    blockList: NON_APP_DIRECTORIES.map(matchDirectory),
  },
});
