import fc from 'fast-check';

import {USER_POSITION, buildRestroom, getPositionAt} from '@test/builders';

import {createClusterIndex, listClusteredMarkers} from './clusters';

const SIZE = {width: 390, height: 844};

function listMarkers(restrooms, zoom, center = USER_POSITION, maxCount = 80) {
  const index = createClusterIndex(restrooms);
  return listClusteredMarkers(
    index,
    {center, zoom},
    SIZE,
    maxCount,
    Date.now(),
  );
}

test('restrooms that would overlap become one cluster', () => {
  const restrooms = [10, 30].map(meters =>
    buildRestroom(getPositionAt(meters)),
  );

  const [{marker}] = listMarkers(restrooms, 14);

  expect(marker.appearance).toEqual({kind: 'cluster', count: 2});
});

test('a cluster splits at its expansion zoom', () => {
  const restrooms = [10, 12].map(meters =>
    buildRestroom(getPositionAt(meters)),
  );
  const [{expansionZoom}] = listMarkers(restrooms, 12);

  expect(listMarkers(restrooms, expansionZoom)).toHaveLength(2);
});

test('a restroom far outside the viewport has no marker', () => {
  expect(listMarkers([buildRestroom(getPositionAt(5000))], 15)).toEqual([]);
});

test('a viewport across the antimeridian shows both sides', () => {
  const restrooms = [179.997, -179.997].map(lng =>
    buildRestroom({lat: 1, lng}),
  );

  expect(listMarkers(restrooms, 15, {lat: 1, lng: 180})).toHaveLength(2);
});

test('the marker limit holds at any density and zoom', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 50, max: 5000}),
      fc.integer({min: 8, max: 17}),
      (radiusMeters, zoom) => {
        const restrooms = Array.from({length: 500}, (_, index) =>
          buildRestroom(
            getPositionAt(radiusMeters * Math.sqrt(index / 500), index * 137.5),
          ),
        );

        const markerCount = listMarkers(restrooms, zoom).length;

        expect(markerCount).toBeGreaterThan(0);
        expect(markerCount).toBeLessThanOrEqual(80);
      },
    ),
    {seed: 1, numRuns: 30},
  );
});
