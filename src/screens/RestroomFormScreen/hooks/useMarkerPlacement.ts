import {useEffect} from 'react';
import {useController, useFormContext} from 'react-hook-form';

import {MAX_ZOOM, STREET_ZOOM, WORLD_CAMERA} from '@/domain/mercator';
import {type MapCameraControl, useMapCamera} from '@/hooks/useMapCamera';
import type {Coordinates} from '@/services/LocationService';
import type {MapCamera} from '@/services/MapView';

import type {RestroomFormValues} from '../restroomFormValues';
import {useRecentFix} from './useRecentFix';

const ZOOM_STEP = 3;
/** Beyond this, the user is asked to correct the marker. */
const MAX_PRECISE_ACCURACY_METERS = 50;

interface MarkerPlacement extends MapCameraControl {
  location: Coordinates | null;
  instruction: string;
  errorMessage: string | undefined;
  placeMarker(coordinates: Coordinates): void;
  /** Places the marker, or zooms in while a tap would miss by a block or more. */
  handleMapPress(coordinates: Coordinates): void;
}

export function useMarkerPlacement(
  mapCamera: MapCamera | null,
): MarkerPlacement {
  const fix = useRecentFix();
  const {resetField} = useFormContext<RestroomFormValues>();
  const {field, fieldState} = useController<RestroomFormValues, 'location'>({
    name: 'location',
    rules: {required: 'Place the pin on the map first.'},
  });
  const location = field.value;
  const cameraControl = useMapCamera(
    location ? {center: location, zoom: MAX_ZOOM} : (mapCamera ?? WORLD_CAMERA),
  );
  const {camera, moveCamera} = cameraControl;
  const isZoomedIn = Math.round(camera.zoom) >= STREET_ZOOM;

  useEffect(() => {
    if (location === null && fix !== null) {
      const center = {lat: fix.lat, lng: fix.lng};
      resetField('location', {defaultValue: center});
      moveCamera({center, zoom: MAX_ZOOM}, {isAnimated: false});
    }
  }, [location, fix, resetField, moveCamera]);

  function getInstruction(): string {
    if (location === null) {
      return isZoomedIn ? 'Tap the map to place the pin' : 'Tap to zoom in';
    }
    const isApproximate =
      fix?.lat === location.lat &&
      fix.accuracyMeters > MAX_PRECISE_ACCURACY_METERS;
    return isApproximate
      ? 'Your location is rough. Drag the pin'
      : 'Drag the pin to adjust';
  }

  const placeMarker = ({lat, lng}: Coordinates) => field.onChange({lat, lng});
  return {
    ...cameraControl,
    location,
    instruction: getInstruction(),
    errorMessage: fieldState.error?.message,
    placeMarker,
    handleMapPress: center =>
      isZoomedIn
        ? placeMarker(center)
        : moveCamera({
            center,
            zoom: Math.min(camera.zoom + ZOOM_STEP, MAX_ZOOM),
          }),
  };
}
