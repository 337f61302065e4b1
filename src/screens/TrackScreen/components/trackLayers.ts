import type {TrackSearchResult} from '@/api/generated';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {containsPoint} from '@/domain/geometry';
import {
  type Size,
  getMetersPerPoint,
  getViewportRadiusMeters,
} from '@/domain/mercator';
import {
  type TrackRange,
  formatGapLength,
  interpolateTrackPoint,
  sliceTrackLine,
} from '@/domain/trackGap';
import type {DistanceUnits} from '@/services/LocaleService';
import type {
  MapCamera,
  MapCircle,
  MapLine,
  MapMarker,
} from '@/services/MapView';
import type {Palette} from '@/theme/colors';

const DOT_RADIUS = 5;
const MAX_DOT_COUNT = 80;

export function createTrackLines(
  {line, lengthMeters}: TrackSearchResult,
  gap: TrackRange,
  colors: Palette,
): MapLine[] {
  const sections = [
    {id: 'beforeGap', startMeters: 0, endMeters: gap.startMeters},
    {id: 'afterGap', startMeters: gap.endMeters, endMeters: lengthMeters},
    {id: 'gap', ...gap},
  ];
  return sections
    .filter(({startMeters, endMeters}) => endMeters > startMeters)
    .map(({id, ...range}) => ({
      id,
      points: sliceTrackLine(line, range),
      color: id === 'gap' ? colors.warning : colors.primary,
      isDashed: id === 'gap',
    }));
}

export function createTrackMarkers(
  {line, lengthMeters}: TrackSearchResult,
  gap: TrackRange,
  units: DistanceUnits,
): MapMarker[] {
  const gapText = `${formatGapLength(gap, units)} gap`;
  return [
    {
      id: 'trackFinish',
      ...interpolateTrackPoint(line, lengthMeters),
      appearance: {kind: 'trackFinish'},
      accessibilityLabel: 'Finish',
    },
    {
      id: 'trackStart',
      ...interpolateTrackPoint(line, 0),
      appearance: {kind: 'trackStart'},
      accessibilityLabel: 'Start',
    },
    {
      id: 'trackGap',
      ...interpolateTrackPoint(line, (gap.startMeters + gap.endMeters) / 2),
      appearance: {kind: 'label', text: gapText, tone: 'warning'},
      accessibilityLabel: gapText,
    },
  ];
}

/** Draws the usable restrooms in view, thinned evenly past `MAX_DOT_COUNT`. */
export function createRestroomDots(
  restrooms: KnownRestroom[],
  camera: MapCamera,
  size: Size,
  colors: Palette,
): MapCircle[] {
  const viewport = {
    center: camera.center,
    radiusMeters: getViewportRadiusMeters(camera, size),
  };
  const inView = restrooms.filter(
    restroom =>
      restroom.status === 'active' && containsPoint(viewport, restroom),
  );
  const step = Math.ceil(inView.length / MAX_DOT_COUNT);
  return inView
    .filter((_, index) => index % step === 0)
    .map(({id, lat, lng, type}) => ({
      id,
      center: {lat, lng},
      radiusMeters: DOT_RADIUS * getMetersPerPoint(camera),
      strokeColor: colors['on-pin'],
      fillColor: colors[`pin-${type}`],
    }));
}
