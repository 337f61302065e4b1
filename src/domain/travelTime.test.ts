import {formatTrip} from './travelTime';

test.each([
  [5, 'walk', '1 min walk'],
  [320, 'walk', '4 min walk'],
  [4800, 'walk', '1 h walk'],
  [5200, 'walk', '1 h 5 min walk'],
  [1000, 'bike', '4 min ride'],
  [5000, 'drive', '10 min drive'],
])('estimates %d m by %s as %s', (meters, travelMode, expected) => {
  expect(formatTrip(meters, travelMode)).toBe(expected);
});
