import type {Coordinates} from '@/services/LocationService';
import type {MapCamera} from '@/services/MapView';

import {wrapLongitude} from './geometry';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** West, south, east and north. West exceeds east across the antimeridian. */
export type BoundingBox = [number, number, number, number];

export const MAX_ZOOM = 17;
export const STREET_ZOOM = 15;
export const WORLD_CAMERA: MapCamera = {center: {lat: 35, lng: 0}, zoom: 2};

const TILE_SIZE = 256;
const MAX_LATITUDE = 85.051129;
const EQUATOR_LENGTH_METERS = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the offset from `origin` as a fraction of the world's width. */
function projectRelativeTo(origin: Coordinates, target: Coordinates): Point {
  return {
    x: wrapLongitude(target.lng - origin.lng) / 360,
    y: projectLatitude(target.lat) - projectLatitude(origin.lat),
  };
}

function unprojectRelativeTo(origin: Coordinates, offset: Point): Coordinates {
  const y = projectLatitude(origin.lat) + offset.y;
  return {
    lat: Math.atan(Math.sinh(-2 * Math.PI * y)) / RADIANS_PER_DEGREE,
    lng: wrapLongitude(origin.lng + offset.x * 360),
  };
}

function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return -Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

/** Returns the position in dp from the top left corner of a map of `size`. */
export function convertCoordinatesToPoint(
  coordinates: Coordinates,
  camera: MapCamera,
  size: Size,
): Point {
  const offset = projectRelativeTo(camera.center, coordinates);
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: size.width / 2 + offset.x * worldSize,
    y: size.height / 2 + offset.y * worldSize,
  };
}

export function convertPointToCoordinates(
  point: Point,
  camera: MapCamera,
  size: Size,
): Coordinates {
  const worldSize = getWorldSize(camera.zoom);
  return unprojectRelativeTo(camera.center, {
    x: (point.x - size.width / 2) / worldSize,
    y: (point.y - size.height / 2) / worldSize,
  });
}

export function getMetersPerPoint({center, zoom}: MapCamera): number {
  const parallelLengthMeters =
    EQUATOR_LENGTH_METERS * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return parallelLengthMeters / getWorldSize(zoom);
}

/** Returns the distance from the centre of the map to a corner. */
export function getViewportRadiusMeters(camera: MapCamera, size: Size): number {
  return (Math.hypot(size.width, size.height) / 2) * getMetersPerPoint(camera);
}

export function getViewportBounds(camera: MapCamera, size: Size): BoundingBox {
  const northWest = convertPointToCoordinates({x: 0, y: 0}, camera, size);
  const southEast = convertPointToCoordinates(
    {x: size.width, y: size.height},
    camera,
    size,
  );
  return size.width >= getWorldSize(camera.zoom)
    ? [-180, southEast.lat, 180, northWest.lat]
    : [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

/** Returns the closest camera that shows all of `targets` inside `insets`. */
export function fitCamera(
  targets: Coordinates[],
  size: Size,
  insets: Insets,
  maxZoom: number,
): MapCamera {
  const [origin] = targets;
  if (origin === undefined) {
    throw new RangeError('targets must hold at least 1 coordinate pair, got 0');
  }

  const min = {x: 0, y: 0};
  const max = {x: 0, y: 0};
  for (const target of targets) {
    const {x, y} = projectRelativeTo(origin, target);
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }

  const innerWidth = Math.max(1, size.width - insets.left - insets.right);
  const innerHeight = Math.max(1, size.height - insets.top - insets.bottom);
  const fittingWorldSize = Math.min(
    innerWidth / (max.x - min.x),
    innerHeight / (max.y - min.y),
  );
  const zoom = Math.max(
    0,
    Math.min(maxZoom, Math.log2(fittingWorldSize / TILE_SIZE)),
  );

  const worldSize = getWorldSize(zoom);
  const center = unprojectRelativeTo(origin, {
    x: (min.x + max.x + (insets.right - insets.left) / worldSize) / 2,
    y: (min.y + max.y + (insets.bottom - insets.top) / worldSize) / 2,
  });
  return {center, zoom};
}
