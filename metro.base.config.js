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
const {assetExts} = defaultConfig.resolver;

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
    // By default './name' would resolve to name.json before name.ts, unlike in tsc and Jest.
    sourceExts: ['ts', 'tsx', 'js', 'jsx', 'json', 'svg'],
    blockList: NON_APP_DIRECTORIES.map(matchDirectory),
  },
});
