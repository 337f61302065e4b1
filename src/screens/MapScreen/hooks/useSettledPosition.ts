import {useState} from 'react';

import {getDistanceMeters} from '@/domain/geometry';
import type {Coordinates} from '@/services/LocationService';

/** Returns the same object until `position` is more than `thresholdMeters` from it. */
export function useSettledPosition(
  position: Coordinates | null,
  thresholdMeters: number,
): Coordinates | null {
  const [settled, setSettled] = useState<Coordinates | null>(null);
  if (position === null) {
    return null;
  }
  if (settled && getDistanceMeters(settled, position) <= thresholdMeters) {
    return settled;
  }
  const next = {lat: position.lat, lng: position.lng};
  setSettled(next);
  return next;
}
