import type {TrackSearchResult} from '@/api/generated';
import type {DistanceUnits} from '@/services/LocaleService';
import type {Coordinates} from '@/services/LocationService';

import type {KnownRestroom} from './KnownRestroom';
import {formatTrackDistance} from './distance';
import {wrapLongitude} from './geometry';

type TrackLine = TrackSearchResult['line'];

/** One pass of the track by a restroom. Laps pass the same restroom again. */
export interface TrackPass {
  restroom: KnownRestroom;
  distanceAlongMeters: number;
  offsetMeters: number;
}

export interface TrackRange {
  startMeters: number;
  endMeters: number;
}

/** `passes` must be in track order. The start and the finish bound a gap too. */
export function findLongestGap(
  passes: TrackPass[],
  lengthMeters: number,
): TrackRange {
  const stopDistances = passes
    .filter(({restroom}) => restroom.status === 'active')
    .map(({distanceAlongMeters}) => distanceAlongMeters);

  let longest = {startMeters: 0, endMeters: 0};
  let startMeters = 0;
  for (const endMeters of [...stopDistances, lengthMeters]) {
    if (endMeters - startMeters > longest.endMeters - longest.startMeters) {
      longest = {startMeters, endMeters};
    }
    startMeters = endMeters;
  }
  return longest;
}

export function interpolateTrackPoint(
  line: TrackLine,
  distanceMeters: number,
): Coordinates {
  const nextIndex = line.findIndex(
    ({distanceAlongMeters}) => distanceAlongMeters >= distanceMeters,
  );
  const next = line[nextIndex] ?? line[line.length - 1];
  if (next === undefined) {
    throw new RangeError('line must hold at least 1 point, got 0');
  }
  const previous = line[nextIndex - 1];
  if (previous === undefined) {
    return {lat: next.lat, lng: next.lng};
  }

  const fraction =
    (distanceMeters - previous.distanceAlongMeters) /
    (next.distanceAlongMeters - previous.distanceAlongMeters);
  const lngDelta = wrapLongitude(next.lng - previous.lng);
  return {
    lat: previous.lat + (next.lat - previous.lat) * fraction,
    lng: wrapLongitude(previous.lng + lngDelta * fraction),
  };
}

export function sliceTrackLine(
  line: TrackLine,
  {startMeters, endMeters}: TrackRange,
): Coordinates[] {
  return [
    interpolateTrackPoint(line, startMeters),
    ...line.filter(
      ({distanceAlongMeters}) =>
        distanceAlongMeters > startMeters && distanceAlongMeters < endMeters,
    ),
    interpolateTrackPoint(line, endMeters),
  ];
}

export function formatGapLength(gap: TrackRange, units: DistanceUnits): string {
  return formatTrackDistance(gap.endMeters - gap.startMeters, units);
}
