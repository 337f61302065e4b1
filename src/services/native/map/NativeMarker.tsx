import {memo} from 'react';
import {Platform, View} from 'react-native';
import {Marker} from 'react-native-maps';

import {MarkerArtwork, getMarkerLayout} from '@/assets/pins/MarkerArtwork';
import type {ColorScheme} from '@/theme/colors';

import type {MapMarker} from '../../MapView';
import {toLatLng} from './latLng';

interface NativeMarkerProps {
  marker: MapMarker;
  colorScheme: ColorScheme;
}

/** MapKit ignores `anchor`, and the library's `image` is reported blank on it. */
function IosMarker({marker}: NativeMarkerProps) {
  const {width, height, anchor, zIndex} = getMarkerLayout(marker.appearance);
  return (
    <Marker
      identifier={marker.id}
      coordinate={toLatLng(marker)}
      centerOffset={{x: (0.5 - anchor.x) * width, y: (0.5 - anchor.y) * height}}
      zIndex={zIndex}>
      <View accessible role="button" aria-label={marker.accessibilityLabel}>
        <MarkerArtwork appearance={marker.appearance} />
      </View>
    </Marker>
  );
}

/** Google's markers are bitmaps: pins are drawables from tools/assets, the rest view snapshots. */
function AndroidMarker({marker, colorScheme}: NativeMarkerProps) {
  const {appearance} = marker;
  const {anchor, zIndex} = getMarkerLayout(appearance);
  const image =
    appearance.kind === 'pin'
      ? {uri: `marker_${appearance.name}_${colorScheme}`}
      : undefined;
  return (
    <Marker
      // A mounted marker keeps its first zIndex, and its snapshot can go stale.
      key={JSON.stringify(appearance)}
      identifier={marker.id}
      coordinate={toLatLng(marker)}
      anchor={anchor}
      zIndex={zIndex}
      image={image}
      tracksViewChanges={image === undefined}
      accessibilityLabel={marker.accessibilityLabel}>
      {image === undefined && (
        <View collapsable={false}>
          <MarkerArtwork appearance={appearance} />
        </View>
      )}
    </Marker>
  );
}

export const NativeMarker = memo(
  Platform.OS === 'ios' ? IosMarker : AndroidMarker,
);
