// These work in the browser preview and in Jest, and fail only on a phone.
const MISSING_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'process',
  'sessionStorage',
  'structuredClone',
  'window',
];

// React Native's polyfills parse with regular expressions and differ from the standard.
const PARTIAL_GLOBALS = ['URL', 'URLSearchParams'];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
};

const MISSING_METHODS = ['throwIfAborted', 'toSorted'];

const MISSING_MESSAGE = 'Hermes does not provide it on every platform.';

export default {
  files: ['src/**/*.{ts,tsx}'],
  ignores: ['**/*.test.{ts,tsx}'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...MISSING_GLOBALS.map(name => ({name, message: MISSING_MESSAGE})),
      ...PARTIAL_GLOBALS.map(name => ({
        name,
        message: 'React Native implements only part of it.',
      })),
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, members]) =>
        members.map(property => ({object, property, message: MISSING_MESSAGE})),
      ),
      ...MISSING_METHODS.map(property => ({
        property,
        message: MISSING_MESSAGE,
      })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: "BinaryExpression[left.property.name='OS'] > [value='web']",
        message: 'src/ targets the phone; browser behaviour belongs in dev/.',
      },
    ],
  },
};
