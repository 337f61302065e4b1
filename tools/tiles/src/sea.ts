import type {Position} from 'geojson';
import {clipPolyline} from 'lineclip';

import {toBox} from './bounds';
import {getLastPosition, isClosed, joinLines} from './lines';
import {measureClockwise, traceClockwise} from './perimeter';
import type {Bounds} from './types';

/**
 * Builds the sea inside `bounds` from `natural=coastline` ways. The sea lies to
 * the right of such a way, so where one leaves the bounds the outline continues
 * clockwise along the perimeter to the next one that enters.
 */
export function buildSeaRings(
  coastlines: Position[][],
  bounds: Bounds,
): {seas: Position[][]; islands: Position[][]} {
  const lines = joinLines(
    joinLines(coastlines).flatMap(line => clipPolyline(line, toBox(bounds))),
  );
  const shores = lines.filter(line => !isClosed(line));
  const remaining = new Set(shores);
  const seas: Position[][] = [];

  for (const first of shores) {
    const parts: Position[][] = [];
    let shore = first;
    while (remaining.delete(shore)) {
      const exit = getLastPosition(shore);
      const nextShore = findNextShore(exit, shores, bounds);
      parts.push(shore, traceClockwise(exit, nextShore[0], bounds));
      shore = nextShore;
    }
    if (parts.length > 0) {
      seas.push([...parts.flat(), first[0]]);
    }
  }
  return {seas, islands: lines.filter(isClosed)};
}

function findNextShore(
  exit: Position,
  shores: Position[][],
  bounds: Bounds,
): Position[] {
  return shores.reduce((nearest, shore) =>
    measureClockwise(exit, shore[0], bounds) <
    measureClockwise(exit, nearest[0], bounds)
      ? shore
      : nearest,
  );
}
