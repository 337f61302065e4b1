import {useMemo} from 'react';

import type {KnownRestroom} from '@/domain/KnownRestroom';
import {
  MAX_MARKER_COUNT,
  createClusterIndex,
  listClusteredMarkers,
} from '@/domain/clusters';
import {MAX_ZOOM, type Size} from '@/domain/mercator';
import type {MapCamera, MapMarker} from '@/services/MapView';

import {useNow} from './useNow';

/** `RestroomMap` adds the user's position. */
const RESERVED_MARKER_COUNT = 1;

interface RestroomMarkersOptions {
  restrooms: KnownRestroom[];
  /** Always mounted. A restroom that has one of these is left out of the clusters. */
  fixedMarkers: MapMarker[];
  camera: MapCamera;
  size: Size;
  onRestroomPress: (restroomId: string) => void;
  onClusterPress: (expandedCamera: MapCamera) => void;
}

interface RestroomMarkers {
  markers: MapMarker[];
  onMarkerPress: (markerId: string) => void;
}

export function useRestroomMarkers({
  restrooms,
  fixedMarkers,
  camera,
  size,
  onRestroomPress,
  onClusterPress,
}: RestroomMarkersOptions): RestroomMarkers {
  const now = useNow();
  // A string, so that the index survives a render that rebuilds the same markers.
  const fixedIds = fixedMarkers.map(({id}) => id).join(' ');
  const index = useMemo(() => {
    const excludedIds = new Set(fixedIds.split(' '));
    return createClusterIndex(restrooms.filter(({id}) => !excludedIds.has(id)));
  }, [restrooms, fixedIds]);

  const maxCount =
    MAX_MARKER_COUNT - RESERVED_MARKER_COUNT - fixedMarkers.length;
  const clustered = useMemo(
    () => listClusteredMarkers(index, camera, size, maxCount, now),
    [index, camera, size, maxCount, now],
  );
  const markers = [...clustered.map(({marker}) => marker), ...fixedMarkers];

  function onMarkerPress(markerId: string): void {
    const pressed = clustered.find(({marker}) => marker.id === markerId);
    if (pressed && pressed.expansionZoom !== null) {
      const zoom = Math.max(pressed.expansionZoom, camera.zoom + 1);
      onClusterPress({
        center: {lat: pressed.marker.lat, lng: pressed.marker.lng},
        zoom: Math.min(MAX_ZOOM, zoom),
      });
    } else if (
      markers.some(
        ({id, appearance}) => id === markerId && appearance.kind === 'pin',
      )
    ) {
      onRestroomPress(markerId);
    }
  }

  return {markers, onMarkerPress};
}
