import {replaceEqualDeep} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';

import type {MapMarker} from '@/services/MapView';

/** Returns the previous object for each unchanged marker, so the map skips its render. */
export function useStableMarkers(markers: MapMarker[]): MapMarker[] {
  const previousMarkers = useRef(new Map<string, MapMarker>());
  const stableMarkers = markers.map(marker =>
    replaceEqualDeep(previousMarkers.current.get(marker.id), marker),
  );
  useEffect(() => {
    previousMarkers.current = new Map(
      stableMarkers.map(marker => [marker.id, marker]),
    );
  });
  return stableMarkers;
}
