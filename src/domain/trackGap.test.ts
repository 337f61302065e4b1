import {buildRestroom} from '@test/builders';

import {
  findLongestGap,
  interpolateTrackPoint,
  sliceTrackLine,
} from './trackGap';

function buildPass(distanceAlongMeters, fields = {}) {
  return {
    restroom: buildRestroom(fields),
    distanceAlongMeters,
    offsetMeters: 0,
  };
}

test.each([
  ['the whole track without restrooms', [], 0, 10_000],
  ['from the start', [6000, 8000], 0, 6000],
  ['between two restrooms', [1000, 8000], 1000, 8000],
  ['to the finish', [1000, 3000], 3000, 10_000],
])('the longest gap can run %s', (_, distances, startMeters, endMeters) => {
  const passes = distances.map(meters => buildPass(meters));

  expect(findLongestGap(passes, 10_000)).toEqual({startMeters, endMeters});
});

test('a restroom reported gone does not end a gap', () => {
  const passes = [buildPass(5000, {status: 'reportedGone'})];

  expect(findLongestGap(passes, 10_000)).toEqual({
    startMeters: 0,
    endMeters: 10_000,
  });
});

test('a slice has interpolated ends and the vertices between them', () => {
  const line = [0, 1, 2].map(lat => ({
    lat,
    lng: 10,
    distanceAlongMeters: lat * 1000,
  }));

  const slice = sliceTrackLine(line, {startMeters: 500, endMeters: 1250});

  expect(slice.map(({lat}) => lat)).toEqual([0.5, 1, 1.25]);
});

test('interpolation crosses the antimeridian the short way', () => {
  const line = [
    {lat: 0, lng: 179, distanceAlongMeters: 0},
    {lat: 0, lng: -179, distanceAlongMeters: 1000},
  ];

  expect(interpolateTrackPoint(line, 750).lng).toBe(-179.5);
});
