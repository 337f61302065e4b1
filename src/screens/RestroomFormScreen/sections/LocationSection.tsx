import {useAtomValue} from 'jotai';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Move from 'lucide-react-native/icons/move';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View, useWindowDimensions} from 'react-native';

import type {MarkerAppearance} from '@/assets/pins/MarkerArtwork';
import {lastCameraAtom} from '@/atoms/locationAtoms';
import {Icon} from '@/components/Icon';
import {FLOATING_SURFACE_CLASS, IconButton} from '@/components/IconButton';
import {Notice} from '@/components/Notice';
import {RestroomMap} from '@/components/RestroomMap';
import {Text} from '@/components/Text';
import {
  MAX_ZOOM,
  type Point,
  convertCoordinatesToPoint,
  convertPointToCoordinates,
} from '@/domain/mercator';
import {SHADOWS} from '@/theme/shadows';

import {DraggableMarker} from '../components/DraggableMarker';
import {useMarkerPlacement} from '../hooks/useMarkerPlacement';
import {useRecentFix} from '../hooks/useRecentFix';
import type {RestroomFormValues} from '../restroomFormValues';

const MAP_HEIGHT = 208;

export function LocationSection() {
  const fix = useRecentFix();
  const size = {width: useWindowDimensions().width, height: MAP_HEIGHT};
  const type = useWatch<RestroomFormValues, 'type'>({name: 'type'});
  const placement = useMarkerPlacement(useAtomValue(lastCameraAtom));
  const {location, camera, moveCamera, placeMarker} = placement;
  const [isDragging, setIsDragging] = useState(false);

  const appearance: MarkerAppearance = {
    kind: 'pin',
    name: type === 'portable' ? 'selected_portable' : 'selected',
  };
  const markers =
    location && !isDragging
      ? [{id: 'pin', ...location, appearance, accessibilityLabel: 'Your pin'}]
      : [];

  function handleDrop(point: Point) {
    const center = convertPointToCoordinates(point, camera, size);
    placeMarker(center);
    moveCamera({center, zoom: camera.zoom});
  }

  return (
    <View>
      <View
        className="overflow-hidden border-y border-border"
        style={{height: MAP_HEIGHT}}>
        <RestroomMap
          ref={placement.mapRef}
          initialCamera={camera}
          markers={markers}
          onCameraChange={placement.setCamera}
          onPress={placement.handleMapPress}
        />
        {location && (
          <DraggableMarker
            appearance={appearance}
            point={convertCoordinatesToPoint(location, camera, size)}
            isDragging={isDragging}
            onDraggingChange={setIsDragging}
            onDrop={handleDrop}
          />
        )}
        <View
          className={`pointer-events-none absolute left-5 top-2.5 max-w-[88%] flex-row items-center gap-1.5 rounded-full px-3 py-1 ${FLOATING_SURFACE_CLASS}`}
          style={SHADOWS.control}>
          <Icon source={Move} size={14} />
          <Text
            maxFontSizeMultiplier={1.3}
            className="shrink font-semibold text-caption">
            {placement.instruction}
          </Text>
        </View>
        <IconButton
          isFloating
          icon={fix ? LocateFixed : MapPinPlus}
          label={
            fix ? 'Move the pin to my location' : 'Use the center of the map'
          }
          color="primary"
          className="absolute bottom-3 right-5"
          onPress={() => {
            if (fix) {
              placeMarker(fix);
              moveCamera({center: fix, zoom: MAX_ZOOM});
            } else {
              placement.handleMapPress(camera.center);
            }
          }}
        />
      </View>
      {placement.errorMessage && (
        <Notice
          isAlert
          tone="danger"
          message={placement.errorMessage}
          className="mx-5 mt-4"
        />
      )}
    </View>
  );
}
