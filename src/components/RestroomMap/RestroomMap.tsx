import {useState} from 'react';
import {View} from 'react-native';

import {formatDistance, roundUpDistance} from '@/domain/distance';
import {getDistanceMeters} from '@/domain/geometry';
import {getMetersPerPoint} from '@/domain/mercator';
import {isOutsideBundledStreets} from '@/domain/streetCoverage';
import {useDistanceUnits} from '@/hooks/useDistanceUnits';
import {useUserLocation} from '@/hooks/useUserLocation';
import type {MapViewProps} from '@/services/MapView';
import {useServices} from '@/services/ServicesContext';
import {useTheme} from '@/theme/useTheme';

import {Text} from '../Text';
import {useStableMarkers} from './useStableMarkers';
import {
  RING_COUNT,
  createAccuracyHalo,
  createDistanceRings,
  createUserMarker,
} from './userLocationLayers';

/** In dp on screen. */
const MIN_RING_SPACING = 50;

interface RestroomMapProps extends Omit<
  MapViewProps,
  'colorScheme' | 'isInteractive' | 'logoBottom'
> {
  isInteractive?: boolean;
  /** Lifts the credit above whatever covers the bottom of the map. */
  creditBottom?: number;
  /** Follows the notice that the bundled streets end. */
  noStreetsNote?: string;
}

function MapCaption({text}: {text: string}) {
  return (
    <View className="rounded-badge bg-surface px-1.5 py-0.5">
      <Text
        maxFontSizeMultiplier={1.3}
        className="text-credit text-text-secondary">
        {text}
      </Text>
    </View>
  );
}

/** The device's map with the user's position, the credit, and rings where streets are missing. */
export function RestroomMap({
  markers,
  circles = [],
  isInteractive = true,
  creditBottom = 8,
  noStreetsNote,
  onCameraChange,
  ...mapProps
}: RestroomMapProps) {
  const {MapView} = useServices();
  const {colorScheme, colors} = useTheme();
  const {fix} = useUserLocation();
  const units = useDistanceUnits();
  const [camera, setCamera] = useState(mapProps.initialCamera);
  const [captionsHeight, setCaptionsHeight] = useState(0);
  const stableMarkers = useStableMarkers(
    fix ? [...markers, createUserMarker(fix)] : markers,
  );

  const isOutsideStreets = isOutsideBundledStreets(camera);
  const ringSpacingMeters = roundUpDistance(
    getMetersPerPoint(camera) * MIN_RING_SPACING,
    units,
  );
  const hasRings =
    isOutsideStreets &&
    fix !== null &&
    getDistanceMeters(fix, camera.center) < ringSpacingMeters * RING_COUNT;
  const allCircles = [
    ...(fix ? [createAccuracyHalo(fix, camera, colors)] : []),
    ...(hasRings ? createDistanceRings(fix, ringSpacingMeters, colors) : []),
    ...circles,
  ];

  return (
    <View className="flex-1 overflow-hidden bg-surface-muted">
      <MapView
        {...mapProps}
        colorScheme={colorScheme}
        isInteractive={isInteractive}
        markers={stableMarkers}
        circles={allCircles}
        logoBottom={creditBottom + captionsHeight}
        onCameraChange={nextCamera => {
          setCamera(nextCamera);
          onCameraChange?.(nextCamera);
        }}
      />
      <View
        className="pointer-events-none absolute left-5 right-[72px] items-start gap-1"
        style={{bottom: creditBottom}}
        onLayout={event => setCaptionsHeight(event.nativeEvent.layout.height)}>
        {hasRings && (
          <MapCaption
            text={`Rings are ${formatDistance(ringSpacingMeters, units)} apart`}
          />
        )}
        {isOutsideStreets && (
          <MapCaption
            text={`No street map here. ${noStreetsNote ?? ''}`.trim()}
          />
        )}
        <MapCaption text="© OpenStreetMap contributors" />
      </View>
    </View>
  );
}
