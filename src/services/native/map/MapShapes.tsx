import {memo} from 'react';
import {Circle, Polyline} from 'react-native-maps';

import type {MapCircle, MapLine} from '../../MapView';
import {toLatLng} from './latLng';

const LINE_WIDTH = 4;
// With round caps, both platforms draw this as dots.
const DASH_PATTERN = [1, 8];

export const CircleShape = memo(function CircleShape({
  circle,
}: {
  circle: MapCircle;
}) {
  return (
    <Circle
      center={toLatLng(circle.center)}
      radius={circle.radiusMeters}
      strokeColor={circle.strokeColor}
      strokeWidth={1}
      fillColor={circle.fillColor}
    />
  );
});

export const LineShape = memo(function LineShape({line}: {line: MapLine}) {
  return (
    <Polyline
      // On Android a mounted line never drops its dash pattern.
      key={String(line.isDashed)}
      coordinates={line.points.map(toLatLng)}
      strokeColor={line.color}
      strokeWidth={LINE_WIDTH}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={line.isDashed ? DASH_PATTERN : undefined}
    />
  );
});
