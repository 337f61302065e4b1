import {Platform} from 'react-native';
import type MapView from 'react-native-maps';
import type {Camera, MapViewProps, Region} from 'react-native-maps';

import {
  MAX_ZOOM,
  type Size,
  convertPointToCoordinates,
} from '@/domain/mercator';

import type {MapCamera} from '../../MapView';
import {toCoordinates, toLatLng} from './latLng';

const WORLD_SIZE_AT_ZOOM_0 = 256;
const ANIMATION_DURATION_MS = 350;

/** What differs between MapKit and the Google Maps SDK. */
interface MapEngine {
  getInitialProps(camera: MapCamera, size: Size): MapViewProps;
  moveCamera(
    map: MapView,
    camera: MapCamera,
    size: Size,
    isAnimated: boolean,
  ): void;
  convertRegionToCamera(region: Region, size: Size): MapCamera;
}

function getZoom(longitudeDelta: number, {width}: Size): number {
  return Math.log2((360 * width) / (WORLD_SIZE_AT_ZOOM_0 * longitudeDelta));
}

function toRegion({center, zoom}: MapCamera, {width}: Size): Region {
  const longitudeDelta = Math.min(
    360,
    (360 * width) / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom),
  );
  // MapKit fits both spans, so a tiny latitude span lets the width set the zoom.
  const latitudeDelta = longitudeDelta / 100;
  return {...toLatLng(center), latitudeDelta, longitudeDelta};
}

function toGoogleCamera({center, zoom}: MapCamera): Camera {
  return {center: toLatLng(center), zoom, heading: 0, pitch: 0};
}

// MapKit's camera has an altitude but no zoom, so it is driven by regions.
const MAPKIT_ENGINE: MapEngine = {
  getInitialProps: (camera, size) => ({
    initialRegion: toRegion(camera, size),
    // On iOS the library counts zoom levels in 512-point tiles.
    maxZoomLevel: MAX_ZOOM - 1,
  }),

  moveCamera: (map, camera, size, isAnimated) =>
    map.animateToRegion(
      toRegion(camera, size),
      isAnimated ? ANIMATION_DURATION_MS : 0,
    ),

  convertRegionToCamera: (region, size) => ({
    center: toCoordinates(region),
    zoom: getZoom(region.longitudeDelta, size),
  }),
};

const GOOGLE_ENGINE: MapEngine = {
  getInitialProps: camera => ({
    initialCamera: toGoogleCamera(camera),
    maxZoomLevel: MAX_ZOOM,
    mapType: 'none',
  }),

  moveCamera: (map, camera, _size, isAnimated) =>
    isAnimated
      ? map.animateCamera(toGoogleCamera(camera), {
          duration: ANIMATION_DURATION_MS,
        })
      : map.setCamera(toGoogleCamera(camera)),

  convertRegionToCamera(region, size) {
    // The span is east minus west, which is negative across the antimeridian.
    const zoom = getZoom((region.longitudeDelta + 360) % 360 || 360, size);
    // The latitude is the mean of the two edges, not the middle of the view.
    const topCenter = {
      lat: region.latitude + region.latitudeDelta / 2,
      lng: region.longitude,
    };
    const center = convertPointToCoordinates(
      {x: size.width / 2, y: size.height},
      {center: topCenter, zoom},
      size,
    );
    return {center, zoom};
  },
};

export const mapEngine = Platform.OS === 'ios' ? MAPKIT_ENGINE : GOOGLE_ENGINE;
