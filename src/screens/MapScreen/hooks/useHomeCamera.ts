import {useStore} from 'jotai';
import {useEffect, useState} from 'react';

import {lastCameraAtom} from '@/atoms/locationAtoms';
import type {Area} from '@/domain/geometry';
import {
  type Size,
  WORLD_CAMERA,
  getViewportRadiusMeters,
} from '@/domain/mercator';
import {type MapCameraControl, useMapCamera} from '@/hooks/useMapCamera';
import type {MapCamera} from '@/services/MapView';

export interface HomeCamera extends MapCameraControl {
  initialCamera: MapCamera;
  viewport: Area;
}

/** Opens on the last area viewed, or on the world. */
export function useHomeCamera(size: Size): HomeCamera {
  const store = useStore();
  const [initialCamera] = useState(
    () => store.get(lastCameraAtom) ?? WORLD_CAMERA,
  );
  const control = useMapCamera(initialCamera);
  const {camera} = control;

  useEffect(() => store.set(lastCameraAtom, camera), [store, camera]);

  return {
    ...control,
    initialCamera,
    viewport: {
      center: camera.center,
      radiusMeters: getViewportRadiusMeters(camera, size),
    },
  };
}
