import {
  type LatLng,
  type Map as LeafletMap,
  map as createLeafletMap,
} from 'leaflet';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import {MAX_ZOOM} from '@/domain/mercator';
import type {Coordinates} from '@/services/LocationService';
import type {MapViewProps} from '@/services/MapView';

import {LeafletMarker} from './LeafletMarker';
import {createTileLayers} from './createTileLayers';
import {useShapeLayers} from './useShapeLayers';

const ANIMATION_SECONDS = 0.3;

function convertToCoordinates(latLng: LatLng): Coordinates {
  const {lat, lng} = latLng.wrap();
  return {lat, lng};
}

function createMap(container: HTMLElement, getProps: () => MapViewProps) {
  const {initialCamera, isInteractive} = getProps();
  const map = createLeafletMap(container, {
    ...initialCamera,
    minZoom: 1,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    worldCopyJump: true,
    attributionControl: false,
    zoomControl: false,
    boxZoom: false,
    fadeAnimation: false,
    // Leaflet's zoom transition throws if the map is removed while it runs.
    zoomAnimation: false,
    // Its own tracking would also measure a screen that is hidden.
    trackResize: false,
    dragging: isInteractive,
    doubleClickZoom: isInteractive,
    scrollWheelZoom: isInteractive,
    touchZoom: isInteractive,
    keyboard: isInteractive,
  });
  return map.on({
    moveend: () =>
      getProps().onCameraChange?.({
        center: convertToCoordinates(map.getCenter()),
        zoom: map.getZoom(),
      }),
    dragstart: () => getProps().onPan?.(),
    click: event => getProps().onPress?.(convertToCoordinates(event.latlng)),
  });
}

export function LeafletMapView(props: MapViewProps) {
  const {ref, colorScheme, markers, circles, lines, onMarkerPress} = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<LeafletMap>(null);
  const propsRef = useRef(props);
  const [map, setMap] = useState<LeafletMap | null>(null);

  useLayoutEffect(() => {
    propsRef.current = props;
  });

  useLayoutEffect(() => {
    const container = containerRef.current!;
    const createdMap = createMap(container, () => propsRef.current);
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientWidth > 0) {
        createdMap.invalidateSize();
      }
    });
    resizeObserver.observe(container);
    mapRef.current = createdMap;
    setMap(createdMap);
    return () => {
      resizeObserver.disconnect();
      createdMap.remove();
    };
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera({center, zoom}, {isAnimated}) {
        const currentMap = mapRef.current!;
        // flyTo divides by the map's size, which is 0 on a hidden screen.
        const animate = isAnimated && currentMap.getSize().x > 0;
        currentMap.flyTo(center, zoom, {animate, duration: ANIMATION_SECONDS});
      },
    }),
    [],
  );

  useEffect(() => {
    const layers = map && createTileLayers(colorScheme).addTo(map);
    return () => void layers?.remove();
  }, [map, colorScheme]);

  useShapeLayers(map, circles, lines);

  const handleMarkerPress = useCallback(
    (markerId: string) => propsRef.current.onMarkerPress?.(markerId),
    [],
  );

  return (
    <>
      <div ref={containerRef} className="map" data-testid="map" />
      {map &&
        markers.map(marker => (
          <LeafletMarker
            key={marker.id}
            map={map}
            marker={marker}
            onPress={onMarkerPress && handleMarkerPress}
          />
        ))}
    </>
  );
}
