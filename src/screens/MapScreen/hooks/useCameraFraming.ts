import {useEffect, useEffectEvent, useRef} from 'react';

import {getDistanceMeters} from '@/domain/geometry';
import {STREET_ZOOM, type Size, fitCamera} from '@/domain/mercator';
import {useUserLocation} from '@/hooks/useUserLocation';
import type {Coordinates} from '@/services/LocationService';

import type {HomeCamera} from './useHomeCamera';
import type {MapFocus} from './useMapFocus';
import {useSettledPosition} from './useSettledPosition';

/** Close enough that a pin a minute's walk away does not cover the user. */
const HIGHLIGHT_ZOOM = 16;
const FOLLOW_DISTANCE_METERS = 25;
const MAX_ANIMATED_ZOOM_CHANGE = 3;
/** Leaves room for a selected pin, which stands above its coordinates. */
const FRAME_PADDING = {top: 64, side: 72, bottom: 40};

interface CameraFramingOptions {
  homeCamera: HomeCamera;
  focus: MapFocus;
  /** The selected restroom, or the one that Go Now offers. */
  highlighted: Coordinates | undefined;
  size: Size;
  coveredTop: number;
  coveredBottom: number;
}

/** Keeps the focus in the part of the map that no header, panel or sheet covers. */
export function useCameraFraming({
  homeCamera: {camera, viewport, moveCamera},
  focus,
  highlighted,
  size,
  coveredTop,
  coveredBottom,
}: CameraFramingOptions): void {
  const {fix} = useUserLocation();
  const position = useSettledPosition(fix, FOLLOW_DISTANCE_METERS);
  const followedPosition = focus.subject === 'user' ? position : null;

  const frameFocus = useEffectEvent((isZoomKept: boolean) => {
    const targets = [followedPosition, highlighted].filter(
      target => target !== null && target !== undefined,
    );
    if (focus.subject === 'none' || targets.length === 0) {
      return;
    }
    const insets = {
      top: coveredTop + FRAME_PADDING.top,
      bottom: coveredBottom + FRAME_PADDING.bottom,
      left: FRAME_PADDING.side,
      right: FRAME_PADDING.side,
    };
    const defaultZoom = highlighted ? HIGHLIGHT_ZOOM : STREET_ZOOM;
    const maxZoom = isZoomKept ? camera.zoom : defaultZoom;
    const nextCamera = fitCamera(targets, size, insets, maxZoom);
    const isAnimated =
      Math.abs(nextCamera.zoom - camera.zoom) <= MAX_ANIMATED_ZOOM_CHANGE &&
      getDistanceMeters(camera.center, nextCamera.center) <=
        2 * viewport.radiusMeters;
    moveCamera(nextCamera, {isAnimated});
  });

  // A change of position alone keeps the zoom that the user chose.
  const subjectKey = [
    followedPosition !== null,
    highlighted?.lat,
    highlighted?.lng,
    coveredTop,
    coveredBottom,
  ].join();
  const framed = useRef<{focus: MapFocus; subjectKey: string}>(null);
  useEffect(() => {
    frameFocus(
      framed.current?.focus === focus &&
        framed.current.subjectKey === subjectKey,
    );
    framed.current = {focus, subjectKey};
  }, [focus, subjectKey, followedPosition, size]);
}
