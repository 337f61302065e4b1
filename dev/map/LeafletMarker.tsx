import {type Map as LeafletMap, marker as createMarker, divIcon} from 'leaflet';
import {memo, useEffect, useState} from 'react';
import {createPortal} from 'react-dom';

import {MarkerArtwork, getMarkerLayout} from '@/assets/pins/MarkerArtwork';
import type {MapMarker} from '@/services/MapView';

// Leaflet adds a marker's y coordinate to its z-index.
const Z_INDEX_STEP = 10_000;

interface LeafletMarkerProps {
  map: LeafletMap;
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

export const LeafletMarker = memo(function LeafletMarker({
  map,
  marker,
  onPress,
}: LeafletMarkerProps) {
  const {id, lat, lng, appearance, accessibilityLabel} = marker;
  const {width, height, anchor, zIndex} = getMarkerLayout(appearance);
  const [container] = useState(() => document.createElement('div'));
  const isPressable =
    onPress !== undefined &&
    (appearance.kind === 'pin' || appearance.kind === 'cluster');

  useEffect(() => {
    const layer = createMarker([lat, lng], {
      icon: divIcon({
        html: container,
        className: '',
        iconSize: [width, height],
        iconAnchor: [width * anchor.x, height * anchor.y],
      }),
      interactive: isPressable,
      keyboard: false,
      zIndexOffset: zIndex * Z_INDEX_STEP,
    });
    // With a listener, Leaflet keeps the click from also reaching the map.
    layer.on('click', () => onPress?.(id)).addTo(map);
    return () => void layer.remove();
  }, [
    map,
    container,
    id,
    lat,
    lng,
    width,
    height,
    anchor,
    zIndex,
    isPressable,
    onPress,
  ]);

  const artwork = <MarkerArtwork appearance={appearance} />;
  return createPortal(
    isPressable ? (
      <button className="map-marker" aria-label={accessibilityLabel}>
        {artwork}
      </button>
    ) : (
      <div role="img" aria-label={accessibilityLabel}>
        {artwork}
      </div>
    ),
    container,
  );
});
