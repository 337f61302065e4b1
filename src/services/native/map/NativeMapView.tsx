import {Fragment, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView from 'react-native-maps';

import type {Size} from '@/domain/mercator';

import type {MapCamera, MapViewProps} from '../../MapView';
import {CircleShape, LineShape} from './MapShapes';
import {NativeMarker} from './NativeMarker';
import {TileLayers} from './TileLayers';
import {toCoordinates} from './latLng';
import {mapEngine} from './mapEngines';

export function NativeMapView({
  ref,
  initialCamera,
  colorScheme,
  isInteractive,
  markers,
  circles = [],
  lines = [],
  logoBottom = 0,
  onCameraChange,
  onPan,
  onPress,
  onMarkerPress,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  const latestCameraRef = useRef<MapCamera>(null);
  const [firstCamera] = useState(initialCamera);
  const [size, setSize] = useState<Size>();

  function moveCamera(camera: MapCamera, isAnimated: boolean): void {
    latestCameraRef.current = camera;
    if (isReadyRef.current && mapRef.current && size) {
      mapEngine.moveCamera(mapRef.current, camera, size, isAnimated);
    }
  }

  // The native map drops a camera move that arrives before it is ready. Android
  // recreates a map whose screen was covered, and reports it ready again.
  function handleMapReady(): void {
    isReadyRef.current = true;
    if (latestCameraRef.current) {
      moveCamera(latestCameraRef.current, false);
    }
  }

  function handleCameraChange(camera: MapCamera): void {
    if (isReadyRef.current) {
      latestCameraRef.current = camera;
    }
    onCameraChange?.(camera);
  }

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, {isAnimated}) => moveCamera(camera, isAnimated),
  }));

  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={({nativeEvent: {layout}}) => {
        if (layout.width > 0) {
          setSize(layout);
        }
      }}>
      {size && (
        <MapView
          {...mapEngine.getInitialProps(firstCamera, size)}
          {...mapEngine.getLogoProps(logoBottom, size)}
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          userInterfaceStyle={colorScheme}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          showsPointsOfInterests={false}
          onMapReady={handleMapReady}
          onRegionChangeComplete={region =>
            handleCameraChange(mapEngine.convertRegionToCamera(region, size))
          }
          onPanDrag={() => onPan?.()}
          onMarkerPress={({nativeEvent}) => onMarkerPress?.(nativeEvent.id)}
          onPress={({nativeEvent}) => {
            // A marker's press bubbles up to the map.
            if (nativeEvent.action !== 'marker-press') {
              onPress?.(toCoordinates(nativeEvent.coordinate));
            }
          }}>
          {/* New tiles would cover MapKit's older overlays, so all remount together. */}
          <Fragment key={colorScheme}>
            <TileLayers colorScheme={colorScheme} />
            {circles.map(circle => (
              <CircleShape key={circle.id} circle={circle} />
            ))}
            {lines.map(line => (
              <LineShape key={line.id} line={line} />
            ))}
            {markers.map(marker => (
              <NativeMarker
                key={marker.id}
                marker={marker}
                colorScheme={colorScheme}
              />
            ))}
          </Fragment>
        </MapView>
      )}
    </View>
  );
}
