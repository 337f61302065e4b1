import Config from 'react-native-config';

import {readApiUrl} from './apiUrl';

jest.mock('react-native-config', () => ({}));

afterEach(() => jest.restoreAllMocks());

test('drops a trailing slash', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(readApiUrl()).toBe('https://api.example.com');
});

test('accepts http in a debug build', () => {
  Config.API_URL = 'http://localhost:8000';

  expect(readApiUrl()).toBe('http://localhost:8000');
});

test('refuses http in a release build', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  Config.API_URL = 'http://api.example.com';

  expect(readApiUrl).toThrow('must start with https://');
});

test.each([undefined, 'api.example.com', 'https://api.example.com/v1'])(
  'refuses %s, which is not an origin',
  value => {
    Config.API_URL = value;

    expect(readApiUrl).toThrow('must be an origin');
  },
);
