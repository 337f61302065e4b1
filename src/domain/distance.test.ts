import {formatDistance, formatTrackDistance, roundUpDistance} from './distance';

test.each([
  [0, 'metric', '10 m'],
  [184, 'metric', '180 m'],
  [996, 'metric', '1 km'],
  [1340, 'metric', '1.3 km'],
  [42_195, 'metric', '42 km'],
  [100, 'imperial', '330 ft'],
  [305, 'imperial', '0.2 mi'],
  [5000, 'imperial', '3.1 mi'],
])('formats %d m in %s units as %s', (meters, units, expected) => {
  expect(formatDistance(meters, units)).toBe(expected);
});

test('a distance along a track keeps its decimal', () => {
  expect(formatTrackDistance(42_000, 'metric')).toBe('42.0 km');
});

test.each([
  [120, 'metric', '200 m'],
  [700, 'metric', '1 km'],
  [2100, 'metric', '5 km'],
  [120, 'imperial', '500 ft'],
  [700, 'imperial', '0.5 mi'],
])('rounds %d m up in %s units to %s', (meters, units, expected) => {
  expect(formatDistance(roundUpDistance(meters, units), units)).toBe(expected);
});
