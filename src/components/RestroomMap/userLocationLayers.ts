import {getMetersPerPoint} from '@/domain/mercator';
import type {LocationFix} from '@/services/LocationService';
import type {MapCamera, MapCircle, MapMarker} from '@/services/MapView';
import type {Palette} from '@/theme/colors';

const MIN_HALO_RADIUS = 26;
export const RING_COUNT = 4;
const TRANSPARENT = '#00000000';

export function createUserMarker({lat, lng}: LocationFix): MapMarker {
  return {
    id: 'userLocation',
    lat,
    lng,
    appearance: {kind: 'userLocation'},
    accessibilityLabel: 'Your location',
  };
}

export function createAccuracyHalo(
  fix: LocationFix,
  camera: MapCamera,
  colors: Palette,
): MapCircle {
  return {
    id: 'accuracy',
    center: fix,
    radiusMeters: Math.max(
      fix.accuracyMeters,
      MIN_HALO_RADIUS * getMetersPerPoint(camera),
    ),
    strokeColor: TRANSPARENT,
    fillColor: `${colors.primary}33`,
  };
}

export function createDistanceRings(
  fix: LocationFix,
  spacingMeters: number,
  colors: Palette,
): MapCircle[] {
  return Array.from({length: RING_COUNT}, (_, index) => ({
    id: `ring:${index}`,
    center: fix,
    radiusMeters: (index + 1) * spacingMeters,
    strokeColor: `${colors['border-strong']}80`,
    fillColor: TRANSPARENT,
  }));
}
