import assert from 'node:assert/strict';
import {test} from 'node:test';

import {parseBounds} from './bounds';

test('bounds are read as west, south, east, north', () => {
  assert.deepEqual(parseBounds('-77.1,38.8,-76.9,38.9'), {
    west: -77.1,
    south: 38.8,
    east: -76.9,
    north: 38.9,
  });
});

for (const text of ['1,2,3', ',2,3,4', '3,2,1,4', '1,2,3,90', 'a,b,c,d']) {
  test(`bounds "${text}" are refused`, () => {
    assert.throws(() => parseBounds(text), /west,south,east,north/);
  });
}
