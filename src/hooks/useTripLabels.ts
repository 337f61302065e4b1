import {useAtomValue} from 'jotai';

import {travelModeAtom} from '@/atoms/settingsAtoms';
import {formatDistance} from '@/domain/distance';
import {
  type CompassDirection,
  getCompassDirection,
  getDistanceMeters,
} from '@/domain/geometry';
import {GO_NOW_RADIUS_METERS} from '@/domain/goNow';
import {formatTravelTime, formatTrip} from '@/domain/travelTime';
import type {Coordinates} from '@/services/LocationService';

import {useDistanceUnits} from './useDistanceUnits';
import {useUserLocation} from './useUserLocation';

export interface TripLabels {
  /** "180 m" */
  distance: string;
  direction: CompassDirection;
  /** "2 min" and "2 min walk"; null beyond the range of Go Now. */
  estimate: {duration: string; trip: string} | null;
  /** "180 m northeast, about 2 min walk" */
  accessibilityLabel: string;
}

/** Describes the way from the user to `destination`; null without either. */
export function useTripLabels(
  destination: Coordinates | undefined,
): TripLabels | null {
  const {fix} = useUserLocation();
  const units = useDistanceUnits();
  const travelMode = useAtomValue(travelModeAtom);
  if (fix === null || destination === undefined) {
    return null;
  }

  const distanceMeters = getDistanceMeters(fix, destination);
  const distance = formatDistance(distanceMeters, units);
  const direction = getCompassDirection(fix, destination);
  const estimate =
    distanceMeters <= GO_NOW_RADIUS_METERS
      ? {
          duration: formatTravelTime(distanceMeters, travelMode),
          trip: formatTrip(distanceMeters, travelMode),
        }
      : null;
  const heading = `${distance} ${direction.name}`;
  return {
    distance,
    direction,
    estimate,
    accessibilityLabel: estimate
      ? `${heading}, about ${estimate.trip}`
      : heading,
  };
}
