import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {Keyboard, View} from 'react-native';

import {filtersAtom} from '@/atoms/filtersAtom';
import {RestroomMap} from '@/components/RestroomMap';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {matchesFilters} from '@/domain/filters';
import {createPendingLabelMarker, createRestroomMarker} from '@/domain/markers';
import type {Size} from '@/domain/mercator';
import {useNow} from '@/hooks/useNow';
import {useRestroomMarkers} from '@/hooks/useRestroomMarkers';
import {knownRestroomsAtom} from '@/offline/knownRestroomsAtom';

import type {HomeCamera} from '../hooks/useHomeCamera';

/** Any further pending pins are clustered like the rest. */
const MAX_LABELLED_PENDING_COUNT = 10;

interface MapSectionProps {
  homeCamera: HomeCamera;
  size: Size;
  highlighted: KnownRestroom | undefined;
  coveredBottom: number;
  isGoNowReady: boolean;
  isCovered: boolean;
  onUserMove: () => void;
  onRestroomPress: (restroom: {id: string}) => void;
}

export function MapSection({
  homeCamera: {mapRef, initialCamera, camera, setCamera, moveCamera},
  size,
  highlighted,
  coveredBottom,
  isGoNowReady,
  isCovered,
  onUserMove,
  onRestroomPress,
}: MapSectionProps) {
  const now = useNow();
  const filters = useAtomValue(filtersAtom);
  const knownRestrooms = useAtomValue(knownRestroomsAtom);
  const restrooms = useMemo(
    () => knownRestrooms.filter(restroom => matchesFilters(restroom, filters)),
    [knownRestrooms, filters],
  );

  const pendingRestrooms = knownRestrooms
    .filter(({isPending}) => isPending)
    .slice(-MAX_LABELLED_PENDING_COUNT);
  const fixedMarkers = [
    ...pendingRestrooms.map(createPendingLabelMarker),
    ...pendingRestrooms
      .filter(({id}) => id !== highlighted?.id)
      .map(restroom => createRestroomMarker(restroom, now)),
    ...(highlighted ? [createRestroomMarker(highlighted, now, true)] : []),
  ];

  const {markers, onMarkerPress} = useRestroomMarkers({
    restrooms,
    fixedMarkers,
    camera,
    size,
    onRestroomPress: id => onRestroomPress({id}),
    onClusterPress: expandedCamera => {
      onUserMove();
      moveCamera(expandedCamera);
    },
  });

  return (
    // Without `collapsable`, toggling `aria-hidden` reparents and recreates the native map.
    <View
      collapsable={false}
      aria-hidden={isCovered}
      className="absolute inset-0">
      <RestroomMap
        ref={mapRef}
        initialCamera={initialCamera}
        markers={markers}
        creditBottom={coveredBottom + 8}
        noStreetsNote={isGoNowReady ? 'Go Now still works.' : undefined}
        onCameraChange={setCamera}
        onPan={onUserMove}
        onPress={() => Keyboard.dismiss()}
        onMarkerPress={onMarkerPress}
      />
    </View>
  );
}
