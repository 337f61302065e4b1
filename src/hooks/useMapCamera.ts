import {type RefObject, useCallback, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import type {MapCamera, MapViewHandle} from '@/services/MapView';

export interface MapCameraControl {
  mapRef: RefObject<MapViewHandle | null>;
  camera: MapCamera;
  /** The map's `onCameraChange` handler. */
  setCamera: (camera: MapCamera) => void;
  moveCamera: (camera: MapCamera, options?: {isAnimated: boolean}) => void;
}

export function useMapCamera(initialCamera: MapCamera): MapCameraControl {
  const mapRef = useRef<MapViewHandle>(null);
  const [camera, setCamera] = useState(initialCamera);
  const isMotionReduced = useReducedMotion();

  const moveCamera = useCallback(
    (nextCamera: MapCamera, {isAnimated} = {isAnimated: true}) => {
      // Set at once, so that the destination's markers are there on arrival.
      setCamera(nextCamera);
      mapRef.current?.moveCamera(nextCamera, {
        isAnimated: isAnimated && !isMotionReduced,
      });
    },
    [isMotionReduced],
  );

  return {mapRef, camera, setCamera, moveCamera};
}
