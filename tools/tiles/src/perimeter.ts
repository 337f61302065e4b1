import type {Position} from 'geojson';

import {listCorners} from './bounds';
import type {Bounds} from './types';

// A perimeter offset runs clockwise from the north-west corner, one unit per side.
const SIDE_COUNT = 4;

interface PerimeterPoint {
  offset: number;
  position: Position;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function projectToPerimeter(
  position: Position,
  {south, west, north, east}: Bounds,
): PerimeterPoint {
  const lng = clamp(position[0], west, east);
  const lat = clamp(position[1], south, north);
  const x = (lng - west) / (east - west);
  const y = (north - lat) / (north - south);
  const candidates = [
    {distance: y, offset: x, position: [lng, north]},
    {distance: 1 - x, offset: 1 + y, position: [east, lat]},
    {distance: 1 - y, offset: 3 - x, position: [lng, south]},
    {distance: x, offset: 4 - y, position: [west, lat]},
  ];
  return candidates.sort((a, b) => a.distance - b.distance)[0];
}

/** Returns the number of sides between two positions, clockwise: 0 to 4. */
export function measureClockwise(
  start: Position,
  end: Position,
  bounds: Bounds,
): number {
  const difference =
    projectToPerimeter(end, bounds).offset -
    projectToPerimeter(start, bounds).offset;
  return (difference + SIDE_COUNT) % SIDE_COUNT;
}

export function traceClockwise(
  start: Position,
  end: Position,
  bounds: Bounds,
): Position[] {
  const startPoint = projectToPerimeter(start, bounds);
  const endOffset = startPoint.offset + measureClockwise(start, end, bounds);
  const corners = listCorners(bounds);
  const path = [startPoint.position];
  for (let side = Math.floor(startPoint.offset) + 1; side < endOffset; side++) {
    path.push(corners[side % SIDE_COUNT]);
  }
  return [...path, projectToPerimeter(end, bounds).position];
}

export function traceShortestPath(
  start: Position,
  end: Position,
  bounds: Bounds,
): Position[] {
  return measureClockwise(start, end, bounds) <= SIDE_COUNT / 2
    ? traceClockwise(start, end, bounds)
    : traceClockwise(end, start, bounds).reverse();
}
