import {USER_POSITION, getPositionAt} from '@test/builders';

import {containsArea, getCompassDirection, getDistanceMeters} from './geometry';

test('measures the short way across the antimeridian', () => {
  const distanceMeters = getDistanceMeters(
    {lat: 0, lng: 179.999},
    {lat: 0, lng: -179.999},
  );

  expect(distanceMeters).toBeCloseTo(222.6, 0);
});

test.each([
  [0, 'N'],
  [44, 'NE'],
  [200, 'S'],
  [270, 'W'],
  [350, 'N'],
])('a bearing of %d degrees is %s', (bearing, expected) => {
  const direction = getCompassDirection(
    USER_POSITION,
    getPositionAt(500, bearing),
  );

  expect(direction.abbreviation).toBe(expected);
});

test.each([
  [390, true],
  [410, false],
])('1000 m contains 600 m around a point %d m away: %s', (meters, expected) => {
  const outer = {center: USER_POSITION, radiusMeters: 1000};
  const inner = {center: getPositionAt(meters), radiusMeters: 600};

  expect(containsArea(outer, inner)).toBe(expected);
});
