import {View, useWindowDimensions} from 'react-native';

import {RestroomMap} from '@/components/RestroomMap';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {createRestroomMarker} from '@/domain/markers';
import {fitCamera} from '@/domain/mercator';
import {useNow} from '@/hooks/useNow';

export const MAP_SECTION_HEIGHT = 176;
const ZOOM = 16;
/** Centres the pin's artwork, which stands above its coordinates. */
const INSETS = {top: 48, right: 0, bottom: 0, left: 0};

export function MapSection({restroom}: {restroom: KnownRestroom}) {
  const now = useNow();
  const size = {width: useWindowDimensions().width, height: MAP_SECTION_HEIGHT};
  return (
    <View
      aria-hidden
      className="pointer-events-none border-b border-border"
      style={{height: MAP_SECTION_HEIGHT}}>
      <RestroomMap
        key={`${restroom.lat},${restroom.lng}`}
        isInteractive={false}
        initialCamera={fitCamera([restroom], size, INSETS, ZOOM)}
        markers={[createRestroomMarker(restroom, now, true)]}
      />
    </View>
  );
}
