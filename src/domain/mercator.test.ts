import fc from 'fast-check';

import {
  convertCoordinatesToPoint,
  convertPointToCoordinates,
  fitCamera,
  getViewportBounds,
} from './mercator';

const SIZE = {width: 390, height: 844};
const INSETS = {top: 160, right: 20, bottom: 300, left: 40};

const coordinatesArbitrary = fc.record({
  lat: fc.double({min: -70, max: 70, noNaN: true}),
  lng: fc.double({min: -180, max: 180, noNaN: true}),
});

test('the world is 256 dp wide at zoom 0', () => {
  const camera = {center: {lat: 0, lng: 0}, zoom: 0};

  const point = convertCoordinatesToPoint(
    {lat: 66.51326, lng: 90},
    camera,
    SIZE,
  );

  expect(point).toEqual({x: 195 + 64, y: expect.closeTo(422 - 64)});
});

test('a point survives the round trip through coordinates', () => {
  fc.assert(
    fc.property(
      coordinatesArbitrary,
      fc.integer({min: 5, max: 17}),
      fc.record({x: fc.nat(SIZE.width), y: fc.nat(SIZE.height)}),
      (center, zoom, point) => {
        const camera = {center, zoom};

        const coordinates = convertPointToCoordinates(point, camera, SIZE);

        expect(convertCoordinatesToPoint(coordinates, camera, SIZE)).toEqual({
          x: expect.closeTo(point.x),
          y: expect.closeTo(point.y),
        });
      },
    ),
    {seed: 1},
  );
});

test('a fitted camera shows every target inside the insets', () => {
  const offsetArbitrary = fc.double({min: -5, max: 5, noNaN: true});
  fc.assert(
    fc.property(
      coordinatesArbitrary,
      fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), {minLength: 1}),
      (origin, offsets) => {
        const targets = offsets.map(([lat, lng]) => ({
          lat: origin.lat + lat,
          lng: origin.lng + lng,
        }));

        const camera = fitCamera(targets, SIZE, INSETS, 15);

        for (const target of targets) {
          const {x, y} = convertCoordinatesToPoint(target, camera, SIZE);
          expect(x).toBeGreaterThan(INSETS.left - 1);
          expect(x).toBeLessThan(SIZE.width - INSETS.right + 1);
          expect(y).toBeGreaterThan(INSETS.top - 1);
          expect(y).toBeLessThan(SIZE.height - INSETS.bottom + 1);
        }
      },
    ),
    {seed: 1},
  );
});

test('targets on both sides of the antimeridian fit at street level', () => {
  const targets = [
    {lat: -16.8, lng: 179.999},
    {lat: -16.8, lng: -179.999},
  ];

  expect(fitCamera(targets, SIZE, INSETS, 15).zoom).toBe(15);
});

test('a viewport wider than the world spans every longitude', () => {
  const [west, , east] = getViewportBounds(
    {center: {lat: 0, lng: 100}, zoom: 0},
    SIZE,
  );

  expect([west, east]).toEqual([-180, 180]);
});
