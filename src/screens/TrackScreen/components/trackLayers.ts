import type {TrackSearchResult} from '@/api/generated';
import {
  type TrackRange,
  formatGapLength,
  interpolateTrackPoint,
  sliceTrackLine,
} from '@/domain/trackGap';
import type {DistanceUnits} from '@/services/LocaleService';
import type {MapLine, MapMarker} from '@/services/MapView';
import type {Palette} from '@/theme/colors';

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
