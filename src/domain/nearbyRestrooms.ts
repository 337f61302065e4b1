import type {Coordinates} from '@/services/LocationService';

import type {KnownRestroom} from './KnownRestroom';
import {getDistanceMeters} from './geometry';

export interface NearbyRestroom {
  restroom: KnownRestroom;
  distanceMeters: number;
}

/** Sorts nearest first. Ties go by id, so that every client picks the same one. */
export function sortByDistance(
  restrooms: KnownRestroom[],
  origin: Coordinates,
): NearbyRestroom[] {
  return restrooms
    .map(restroom => ({
      restroom,
      distanceMeters: getDistanceMeters(origin, restroom),
    }))
    .sort(
      (first, second) =>
        first.distanceMeters - second.distanceMeters ||
        (first.restroom.id < second.restroom.id ? -1 : 1),
    );
}
