const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'jotai',
  'kdbush',
  'lucide-react-native',
  'nativewind',
  'react-freeze',
  'react-native',
  'standard-navigation',
  'supercluster',
  'uuid',
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    // name.ios.test.ts and name.android.test.ts run on that platform only.
    testPathIgnorePatterns: [`\\.(?!${platform})(ios|android)\\.test\\.`],
    resolver: '<rootDir>/test/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transform: {
      '\\.svg$': '<rootDir>/test/jest/svgTransformer.js',
      '\\.(js|mjs|ts|tsx)$': 'babel-jest',
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
  };
}

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  // A file's first render transforms most of React Native on a cold cache.
  testTimeout: 120_000,
};
