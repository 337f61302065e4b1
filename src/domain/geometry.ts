import {getDistance, getGreatCircleBearing} from 'geolib';

import type {Coordinates} from '@/services/LocationService';

export interface Area {
  center: Coordinates;
  radiusMeters: number;
}

export interface CompassDirection {
  abbreviation: string;
  name: string;
}

const DISTANCE_ACCURACY_METERS = 0.1;

const COMPASS_DIRECTIONS = [
  {abbreviation: 'N', name: 'north'},
  {abbreviation: 'NE', name: 'northeast'},
  {abbreviation: 'E', name: 'east'},
  {abbreviation: 'SE', name: 'southeast'},
  {abbreviation: 'S', name: 'south'},
  {abbreviation: 'SW', name: 'southwest'},
  {abbreviation: 'W', name: 'west'},
  {abbreviation: 'NW', name: 'northwest'},
] as const;

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to, DISTANCE_ACCURACY_METERS);
}

export function getCompassDirection(
  from: Coordinates,
  to: Coordinates,
): CompassDirection {
  const sectorIndex = Math.round(getGreatCircleBearing(from, to) / 45);
  // The sector that ends at 360 degrees is the second half of north.
  return COMPASS_DIRECTIONS[sectorIndex] ?? COMPASS_DIRECTIONS[0];
}

export function containsPoint(area: Area, point: Coordinates): boolean {
  return getDistanceMeters(area.center, point) <= area.radiusMeters;
}

export function containsArea(outer: Area, inner: Area): boolean {
  const centerDistanceMeters = getDistanceMeters(outer.center, inner.center);
  return centerDistanceMeters + inner.radiusMeters <= outer.radiusMeters;
}

/** Returns the equivalent longitude from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}
