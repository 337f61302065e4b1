import type {Position} from 'geojson';

import type {Bounds} from './types';

const MAX_MERCATOR_LATITUDE = 85.0511;

export const WORLD_BOUNDS: Bounds = {
  south: -MAX_MERCATOR_LATITUDE,
  west: -180,
  north: MAX_MERCATOR_LATITUDE,
  east: 180,
};

export function parseBounds(text: string): Bounds {
  const values = text.split(',').map(value => Number(value.trim() || NaN));
  const [west, south, east, north] = values;
  const isValid =
    values.length === 4 &&
    WORLD_BOUNDS.west <= west &&
    west < east &&
    east <= WORLD_BOUNDS.east &&
    WORLD_BOUNDS.south <= south &&
    south < north &&
    north <= WORLD_BOUNDS.north;
  if (!isValid) {
    throw new Error(
      `bounds must be west,south,east,north in degrees, got "${text}"`,
    );
  }
  return {south, west, north, east};
}

export function toBox(bounds: Bounds): [number, number, number, number] {
  return [bounds.west, bounds.south, bounds.east, bounds.north];
}

/** Lists the corners clockwise from the north-west. */
export function listCorners({south, west, north, east}: Bounds): Position[] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

export function containsPosition(
  {south, west, north, east}: Bounds,
  [lng, lat]: Position,
): boolean {
  return west < lng && lng < east && south < lat && lat < north;
}
