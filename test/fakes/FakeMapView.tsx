import {useImperativeHandle, useState} from 'react';
import {Pressable, View} from 'react-native';

import type {MapViewProps} from '@/services/MapView';

/**
 * Renders each marker as a button. The host element with testID "map" has the
 * map's props and its current `camera`, and takes its events from `fireEvent`.
 */
export function FakeMapView({
  ref,
  onMarkerPress,
  onPress,
  ...props
}: MapViewProps) {
  const [camera, setCamera] = useState(props.initialCamera);
  const {markers, onCameraChange} = props;

  useImperativeHandle(ref, () => ({
    moveCamera(nextCamera) {
      setCamera(nextCamera);
      onCameraChange?.(nextCamera);
    },
  }));

  return (
    <View testID="map" {...{...props, camera, onPress}}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}
