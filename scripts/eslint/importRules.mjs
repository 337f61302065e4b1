/** Directories of src/, highest first. A layer imports only those below it. */
const LAYERS = [
  ['screens'],
  ['modals', 'components', 'hooks'],
  ['atoms', 'offline', 'events'],
  ['api', 'services', 'domain', 'theme', 'assets'],
];

const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-config',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-watch-connectivity',
  'react-native-webview',
];

function matchDirectories(directories) {
  return `^(@/|(\\.\\./)+)(${directories.join('|')})(/|$)`;
}

const RELEASE_PATTERNS = [
  {
    regex: `^@test/|${matchDirectories(['dev', 'test', 'e2e'])}`,
    message: 'The release bundle must not contain development or test code.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message:
      'Import lucide-react-native/icons/NAME; the root module bundles every icon.',
  },
];

const DEVICE_PATTERNS = [
  {
    group: [...DEVICE_LIBRARIES, '**/services/native', '**/services/native/*'],
    message: 'Device access goes through useServices().',
  },
  {
    regex: '^react-native$',
    importNames: ['Linking', 'PermissionsAndroid'],
    message: 'Device access goes through useServices().',
  },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', {patterns}],
    },
  };
}

function createUpwardPattern(layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  return {
    regex: matchDirectories(higherDirectories),
    allowTypeImports: true,
    message: `This layer must not import ${higherDirectories.join(', ')}.`,
  };
}

// For a given file, a later entry replaces the patterns of an earlier one.
export default [
  restrictImports(['src/**'], [...RELEASE_PATTERNS, ...DEVICE_PATTERNS]),
  ...LAYERS.slice(1).map((directories, index) =>
    restrictImports(
      directories.map(directory => `src/${directory}/**`),
      [...RELEASE_PATTERNS, ...DEVICE_PATTERNS, createUpwardPattern(index + 1)],
    ),
  ),
  restrictImports(
    ['index.js', 'src/services/native/**'],
    [...RELEASE_PATTERNS, createUpwardPattern(LAYERS.length - 1)],
  ),
];
