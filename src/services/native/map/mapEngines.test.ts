import {Platform} from 'react-native';

import {getViewportBounds} from '@/domain/mercator';

import {mapEngine} from './mapEngines';

const SIZE = {width: 390, height: 700};

/** Builds the region that each platform's native code reports for `camera`. */
function buildReportedRegion(camera) {
  const [west, south, east, north] = getViewportBounds(camera, SIZE);
  return {
    longitude: camera.center.lng,
    latitudeDelta: north - south,
    ...Platform.select({
      ios: {
        latitude: camera.center.lat,
        longitudeDelta: (east - west + 360) % 360,
      },
      android: {latitude: (north + south) / 2, longitudeDelta: east - west},
    }),
  };
}

test.each([
  ['a street', {center: {lat: 60.17, lng: 24.94}, zoom: 16}],
  ['a continent', {center: {lat: 55, lng: 10}, zoom: 3.5}],
  ['the antimeridian', {center: {lat: -17, lng: 179.99}, zoom: 9}],
])('recovers the camera from the region of %s', (_name, camera) => {
  const region = buildReportedRegion(camera);

  const {center, zoom} = mapEngine.convertRegionToCamera(region, SIZE);

  expect(center.lat).toBeCloseTo(camera.center.lat, 6);
  expect(center.lng).toBeCloseTo(camera.center.lng, 6);
  expect(zoom).toBeCloseTo(camera.zoom, 6);
});

test('starts at the zoom of the initial camera', () => {
  const camera = {center: {lat: 0, lng: 0}, zoom: 2};

  const props = mapEngine.getInitialProps(camera, {width: 256, height: 512});

  expect(props).toMatchObject(
    Platform.select({
      ios: {initialRegion: {longitudeDelta: 90}},
      android: {initialCamera: {zoom: 2}},
    }),
  );
});
