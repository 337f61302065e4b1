import {area} from '@turf/area';
import type {MultiPolygon, Polygon, Position} from 'geojson';
import polylabel from 'polylabel';

import type {Tags} from './types';

const LABEL_PRECISION_DEGREES = 0.00002;

const ABBREVIATIONS = new Map([
  ['Street', 'St'],
  ['Avenue', 'Ave'],
  ['Boulevard', 'Blvd'],
  ['Drive', 'Dr'],
  ['Road', 'Rd'],
  ['Place', 'Pl'],
  ['Northwest', 'NW'],
  ['Northeast', 'NE'],
  ['Southwest', 'SW'],
  ['Southeast', 'SE'],
]);

export function abbreviateStreetName(name: string): string {
  return name
    .split(' ')
    .map((word, index) => (index > 0 && ABBREVIATIONS.get(word)) || word)
    .join(' ');
}

/** Returns the most interior position of the largest polygon. */
export function findLabelPosition(geometry: Polygon | MultiPolygon): Position {
  const polygons =
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const [largest] = polygons
    .map(coordinates => ({
      coordinates,
      size: area({type: 'Polygon', coordinates}),
    }))
    .sort((a, b) => b.size - a.size);
  const [lng, lat] = polylabel(
    largest.coordinates as [number, number][][],
    LABEL_PRECISION_DEGREES,
  );
  return [lng, lat];
}

/** Well-known places have many translated names, so each one counts like extra area. */
export function computeProminence(
  tags: Tags,
  areaSquareMeters: number,
): number {
  const translationCount = Object.keys(tags).filter(key =>
    key.startsWith('name:'),
  ).length;
  return (
    Math.sqrt(areaSquareMeters) +
    12 * translationCount +
    (tags.wikidata ? 30 : 0)
  );
}
