import {configure} from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The default of 1 s is too short for a first render on a busy machine.
configure({asyncUtilTimeout: 15_000});

// @gorhom/bottom-sheet causes these on every render without a native layout.
const IGNORED_WARNINGS = [
  'Dependencies should only be used on the web',
  "Couldn't find the scrollable node handle id",
];
const printWarning = console.warn;
console.warn = (message, ...rest) => {
  if (!IGNORED_WARNINGS.some(text => String(message).includes(text))) {
    printWarning(message, ...rest);
  }
};
