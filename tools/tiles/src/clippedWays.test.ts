import assert from 'node:assert/strict';
import {test} from 'node:test';

import {recoverClippedWay} from './clippedWays';

const BOUNDS = {south: 0, west: 0, north: 10, east: 10};

test('a complete way is left to osmium', () => {
  const line = 'w1 Thighway=primary Nn1x1y1,n2x2y2';

  assert.deepEqual(recoverClippedWay(line, BOUNDS), []);
});

test('a road is split where its nodes are missing', () => {
  const line = 'w1 Thighway=primary Nn1x1y1,n2x2y1,n3xy,n4x8y1,n5x9y1';

  const features = recoverClippedWay(line, BOUNDS);

  assert.deepEqual(
    features.map(({geometry}) => geometry.coordinates.join(' ')),
    ['1,1 2,1', '8,1 9,1'],
  );
});

test('an area is closed around the corner that cut it', () => {
  const line = 'w1 Tleisure=park Nn1xy,n2x1y6,n3x4y6,n4x4y9,n1xy';

  const {geometry} = recoverClippedWay(line, BOUNDS).at(-1);

  assert.equal(
    geometry.coordinates[0].join(' '),
    '1,6 4,6 4,9 4,10 0,10 0,6 1,6',
  );
});

test('escaped characters in tags are decoded', () => {
  const line = 'w1 Tname=Main%20%Street Nn1x1y1,n2x2y2,n3xy';

  const [feature] = recoverClippedWay(line, BOUNDS);

  assert.equal(feature.properties.name, 'Main Street');
});
