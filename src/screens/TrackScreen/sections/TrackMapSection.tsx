import {useMemo, useState} from 'react';
import {View} from 'react-native';

import {RestroomMap} from '@/components/RestroomMap';
import {STREET_ZOOM, type Size, fitCamera} from '@/domain/mercator';
import {useDistanceUnits} from '@/hooks/useDistanceUnits';
import {useMapCamera} from '@/hooks/useMapCamera';
import {useRestroomMarkers} from '@/hooks/useRestroomMarkers';
import type {SavedTrack} from '@/offline/restroomCache';
import type {MapMarker} from '@/services/MapView';
import {useTheme} from '@/theme/useTheme';

import {
  createRestroomDots,
  createTrackLines,
  createTrackMarkers,
} from '../components/trackLayers';
import type {TrackPasses} from '../hooks/useTrackPasses';

/** How far the timeline's rounded corners reach over the map. */
export const PANEL_OVERLAP = 20;

/** More pins than this would bury the line, so they become dots until the user zooms in. */
const MAX_OVERVIEW_PIN_COUNT = 6;

const FRAME_INSETS = {top: 48, right: 44, bottom: 48 + PANEL_OVERLAP, left: 44};

interface TrackMapSectionProps {
  track: SavedTrack;
  trackPasses: TrackPasses;
  size: Size;
  onRestroomPress: (restroomId: string) => void;
}

function countRestrooms(markers: MapMarker[]): number {
  return markers.reduce(
    (total, {appearance}) =>
      total +
      (appearance.kind === 'cluster'
        ? appearance.count
        : Number(appearance.kind === 'pin')),
    0,
  );
}

export function TrackMapSection({
  track,
  trackPasses: {restrooms, longestGap},
  size,
  onRestroomPress,
}: TrackMapSectionProps) {
  const {colors} = useTheme();
  const units = useDistanceUnits();
  const [initialCamera] = useState(() =>
    fitCamera(track.line, size, FRAME_INSETS, STREET_ZOOM),
  );
  const {mapRef, camera, setCamera, moveCamera} = useMapCamera(initialCamera);

  const lines = useMemo(
    () => createTrackLines(track, longestGap, colors),
    [track, longestGap, colors],
  );
  const trackMarkers = createTrackMarkers(track, longestGap, units);
  const {markers, onMarkerPress} = useRestroomMarkers({
    restrooms,
    fixedMarkers: trackMarkers,
    camera,
    size,
    onRestroomPress,
    onClusterPress: moveCamera,
  });

  const isCrowded =
    camera.zoom < STREET_ZOOM &&
    countRestrooms(markers) > MAX_OVERVIEW_PIN_COUNT;

  return (
    <View className="border-t border-border" style={{height: size.height}}>
      <RestroomMap
        ref={mapRef}
        initialCamera={initialCamera}
        markers={isCrowded ? trackMarkers : markers}
        circles={
          isCrowded ? createRestroomDots(restrooms, camera, size, colors) : []
        }
        lines={lines}
        creditBottom={PANEL_OVERLAP + 8}
        onCameraChange={setCamera}
        onMarkerPress={onMarkerPress}
      />
    </View>
  );
}
