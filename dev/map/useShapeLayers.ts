import {type Map as LeafletMap, circle, layerGroup, polyline} from 'leaflet';
import {useEffect} from 'react';

import type {MapCircle, MapLine} from '@/services/MapView';

function createCircle({
  center,
  radiusMeters,
  strokeColor,
  fillColor,
}: MapCircle) {
  return circle(center, {
    radius: radiusMeters,
    color: strokeColor,
    weight: 1,
    fillColor,
    fillOpacity: 1,
    interactive: false,
  });
}

function createLine({points, color, isDashed}: MapLine) {
  return polyline(points, {
    color,
    weight: 4,
    dashArray: isDashed ? [1, 8] : undefined,
    interactive: false,
  });
}

export function useShapeLayers(
  map: LeafletMap | null,
  circles?: MapCircle[],
  lines?: MapLine[],
) {
  useEffect(() => {
    if (map === null) {
      return;
    }
    const layers = layerGroup([
      ...(circles ?? []).map(createCircle),
      ...(lines ?? []).map(createLine),
    ]).addTo(map);
    return () => void layers.remove();
  }, [map, circles, lines]);
}
