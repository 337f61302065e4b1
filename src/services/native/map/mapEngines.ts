import {Platform} from 'react-native';
import type MapView from 'react-native-maps';
import type {Camera, MapViewProps, Region} from 'react-native-maps';

import {MAX_ZOOM, type Size, fitCamera} from '@/domain/mercator';

import type {MapCamera} from '../../MapView';
import {toCoordinates, toLatLng} from './latLng';

const WORLD_SIZE_AT_ZOOM_0 = 256;
const ANIMATION_DURATION_MS = 350;
const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};
const MAX_PADDING_SHARE = 0.45;

/** What differs between MapKit and the Google Maps SDK. */
interface MapEngine {
  getInitialProps(camera: MapCamera, size: Size): MapViewProps;
  getLogoProps(bottom: number, size: Size): MapViewProps;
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

  getLogoProps: bottom => ({
    appleLogoInsets: {...NO_INSETS, bottom},
    legalLabelInsets: {...NO_INSETS, bottom},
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

  // The camera's centre is that of the padded area, so the top is padded too.
  getLogoProps(bottom, {height}) {
    const padding = Math.min(bottom, height * MAX_PADDING_SHARE);
    return {mapPadding: {...NO_INSETS, top: padding, bottom: padding}};
  },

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
    const edges = [-0.5, 0.5].map(side => ({
      lat: region.latitude + side * region.latitudeDelta,
      lng: region.longitude,
    }));
    return {center: fitCamera(edges, size, NO_INSETS, zoom).center, zoom};
  },
};

export const mapEngine = Platform.OS === 'ios' ? MAPKIT_ENGINE : GOOGLE_ENGINE;
