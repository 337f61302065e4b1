import {AxiosError} from 'axios';

import {describeError} from './describeError';

const createResponseError = (status, data) =>
  new AxiosError('failed', undefined, undefined, {}, {status, data});

test.each([
  [
    'a known code',
    createResponseError(409, {code: 'display_name_taken', message: 'x'}),
    /name is taken/,
  ],
  [
    'a bare error body',
    {code: 'rate_limited', message: 'x'},
    /reached the limit/,
  ],
  [
    'an unknown code',
    createResponseError(400, {code: 'added_later', message: 'x'}),
    /^Something went wrong\./,
  ],
  ['a proxy’s error page', createResponseError(502, '<html>'), /on our side/],
  [
    'a network error',
    new AxiosError('Network Error', 'ERR_NETWORK'),
    /can’t reach/,
  ],
  ['a timeout', new AxiosError('timeout', 'ECONNABORTED'), /took too long/],
  [
    'a programming error',
    new TypeError('x is undefined'),
    /^Something went wrong\./,
  ],
])('words %s for users', (_name, error, expected) => {
  expect(describeError(error)).toMatch(expected);
});
