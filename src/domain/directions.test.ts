import {buildDirectionsUrls} from './directions';

const DESTINATION = {lat: 60.17, lng: -24.9};

test.each([
  ['apple', 'walk', 'maps://?daddr=60.170000,-24.900000&dirflg=w'],
  ['apple', 'drive', 'maps://?daddr=60.170000,-24.900000&dirflg=d'],
  ['google', 'bike', 'google.navigation:q=60.170000,-24.900000&mode=b'],
])('prefers the %s link for a %s', (provider, travelMode, expected) => {
  expect(buildDirectionsUrls(DESTINATION, travelMode, provider)[0]).toBe(
    expected,
  );
});

test('writes a tiny coordinate without an exponent', () => {
  const [url] = buildDirectionsUrls({lat: 51.5, lng: 1e-7}, 'walk', 'apple');

  expect(url).toContain('51.500000,0.000000');
});
