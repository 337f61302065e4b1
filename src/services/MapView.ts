import type {Ref} from 'react';

import type {MarkerAppearance} from '@/assets/pins/MarkerArtwork';
import type {ColorScheme} from '@/theme/colors';

import type {Coordinates} from './LocationService';

export interface MapCamera {
  center: Coordinates;
  /** Web Mercator zoom: the world is `256 * 2 ** zoom` dp wide. */
  zoom: number;
}

/** An adapter skips the render of a marker whose object is unchanged. */
export interface MapMarker extends Coordinates {
  id: string;
  appearance: MarkerAppearance;
  accessibilityLabel: string;
}

export interface MapCircle {
  id: string;
  center: Coordinates;
  radiusMeters: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapLine {
  id: string;
  points: Coordinates[];
  color: string;
  isDashed: boolean;
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera, options: {isAnimated: boolean}): void;
}

/** The map fills its parent and is never rotated or tilted. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: MapCamera;
  colorScheme: ColorScheme;
  isInteractive: boolean;
  markers: MapMarker[];
  circles?: MapCircle[];
  lines?: MapLine[];
  /** Lifts the map vendor's logo and legal link, which must stay visible, by this many dp. */
  logoBottom?: number;
  /** Called when the camera comes to rest, whatever moved it. */
  onCameraChange?: (camera: MapCamera) => void;
  /** Called when the user drags the map. */
  onPan?: () => void;
  onPress?: (coordinates: Coordinates) => void;
  onMarkerPress?: (markerId: string) => void;
}
