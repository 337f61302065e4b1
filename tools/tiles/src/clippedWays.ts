import type {Position} from 'geojson';

import {getLastPosition} from './lines';
import {traceShortestPath} from './perimeter';
import type {Bounds, OsmFeature, Tags} from './types';

// In OPL, a node without a location has empty x and y fields.
const MISSING_NODE_PATTERN = /n-?\d+xy,?/;
const NODE_PATTERN = /x(-?[\d.]+)y(-?[\d.]+)/g;

function decodeText(text: string): string {
  return text.replace(/%([0-9a-f]+)%/g, (_, hex: string) =>
    String.fromCodePoint(parseInt(hex, 16)),
  );
}

function parseTags(field: string): Tags {
  return Object.fromEntries(
    field.split(',').map(tag => tag.split('=').map(decodeText)),
  );
}

function parsePositions(nodes: string): Position[] {
  return [...nodes.matchAll(NODE_PATTERN)].map(([, lng, lat]) => [
    Number(lng),
    Number(lat),
  ]);
}

function closeRing(segments: Position[][], bounds: Bounds): Position[] {
  const ring = segments.flatMap((segment, index) => {
    const exit = getLastPosition(segment);
    const [entry] = segments[(index + 1) % segments.length];
    return String(exit) === String(entry)
      ? segment
      : [...segment, ...traceShortestPath(exit, entry, bounds)];
  });
  return [...ring, ring[0]];
}

/**
 * Recovers a way whose nodes outside the extract were removed, which
 * `osmium export` drops. Like that command, it returns a closed way both as
 * lines and as a polygon. A complete way gives no features.
 *
 * @param oplLine A way with node locations, in OPL without metadata.
 */
export function recoverClippedWay(
  oplLine: string,
  bounds: Bounds,
): OsmFeature[] {
  const [, tagField, nodeField] = oplLine.split(' ');
  const nodes = nodeField.slice(1);
  if (!MISSING_NODE_PATTERN.test(nodes)) {
    return [];
  }
  const properties = parseTags(tagField.slice(1));
  const segments = nodes
    .split(MISSING_NODE_PATTERN)
    .map(parsePositions)
    .filter(segment => segment.length > 0);

  const features = segments
    .filter(segment => segment.length > 1)
    .map<OsmFeature>(coordinates => ({
      type: 'Feature',
      properties,
      geometry: {type: 'LineString', coordinates},
    }));
  const nodeList = nodes.split(',');
  if (features.length > 0 && nodeList[0] === nodeList.at(-1)) {
    features.push({
      type: 'Feature',
      properties,
      geometry: {type: 'Polygon', coordinates: [closeRing(segments, bounds)]},
    });
  }
  return features;
}
