import {area} from '@turf/area';
import type {Feature, Geometry, Position} from 'geojson';
import {clipPolyline} from 'lineclip';

import {containsPosition, listCorners, toBox} from './bounds';
import {
  classifyArea,
  classifyBuilding,
  classifyLabel,
  classifyLine,
} from './classify';
import {
  abbreviateStreetName,
  computeProminence,
  findLabelPosition,
} from './labels';
import {joinLines} from './lines';
import {buildSeaRings} from './sea';
import type {Bounds, Layers, OsmFeature, Tags} from './types';

// Districts and stations are mapped as points, which have no area to rank them by.
const PROMINENCE_BONUSES: Record<string, number> = {
  district: 2000,
  station: 1000,
};

function createFeature(geometry: Geometry, properties: object = {}): Feature {
  return {type: 'Feature', geometry, properties};
}

function createPolygon(...rings: Position[][]): Feature {
  return createFeature({type: 'Polygon', coordinates: rings});
}

function classifyFeatures(
  features: OsmFeature[],
  classify: (tags: Tags) => string | undefined,
): Feature[] {
  return features.flatMap(({geometry, properties}) => {
    const kind = classify(properties);
    return kind ? [createFeature(geometry, {kind})] : [];
  });
}

function buildStreetLabels(features: OsmFeature[], bounds: Bounds): Feature[] {
  const streets = new Map<string, {tags: Tags; lines: Position[][]}>();
  for (const {geometry, properties: tags} of features) {
    const kind = classifyLine(tags);
    if (geometry.type === 'LineString' && tags.name && kind) {
      const street = streets.get(kind + tags.name) ?? {tags, lines: []};
      street.lines.push(...clipPolyline(geometry.coordinates, toBox(bounds)));
      streets.set(kind + tags.name, street);
    }
  }
  return [...streets.values()].flatMap(({tags, lines}) =>
    joinLines(lines)
      .sort((a, b) => b.length - a.length)
      .map(coordinates =>
        createFeature(
          {type: 'LineString', coordinates},
          {
            kind: classifyLine(tags),
            name: abbreviateStreetName(tags.name ?? ''),
          },
        ),
      ),
  );
}

function findPosition(geometry: Geometry): Position | undefined {
  switch (geometry.type) {
    case 'Point':
      return geometry.coordinates;
    case 'Polygon':
    case 'MultiPolygon':
      return findLabelPosition(geometry);
    default:
      return undefined;
  }
}

/** Mapnik places labels in file order, so the most prominent come first. */
function buildPlaceLabels(features: OsmFeature[], bounds: Bounds): Feature[] {
  return features
    .flatMap(({geometry, properties: tags}) => {
      const kind = classifyLabel(tags);
      const coordinates = kind && findPosition(geometry);
      if (!kind || !coordinates || !containsPosition(bounds, coordinates)) {
        return [];
      }
      const prominence =
        computeProminence(tags, area(geometry)) +
        (PROMINENCE_BONUSES[kind] ?? 0);
      // Places take the app's language; streets keep the name on their signs.
      const name = tags['name:en'] ?? tags.name;
      return [{coordinates, properties: {kind, name, prominence}}];
    })
    .sort((a, b) => b.properties.prominence - a.properties.prominence)
    .map(({coordinates, properties}) =>
      createFeature({type: 'Point', coordinates}, properties),
    );
}

function createOutline(bounds: Bounds): Position[] {
  const corners = listCorners(bounds);
  return [...corners, corners[0]];
}

export function buildRegionLayers(
  features: OsmFeature[],
  bounds: Bounds,
): Layers {
  const polygons = features.filter(({geometry}) =>
    geometry.type.endsWith('Polygon'),
  );
  const lines = features.filter(({geometry}) => geometry.type === 'LineString');
  const coastlines = lines.flatMap(({geometry, properties}) =>
    geometry.type === 'LineString' && properties.natural === 'coastline'
      ? [geometry.coordinates]
      : [],
  );
  const {seas, islands} = buildSeaRings(coastlines, bounds);

  return {
    bounds: [createPolygon(createOutline(bounds))],
    seas: seas.map(ring => createPolygon(ring)),
    islands: islands.map(ring => createPolygon(ring)),
    // Largest first, so that a pond is drawn over its park.
    areas: classifyFeatures(polygons, classifyArea).sort(
      (a, b) => area(b) - area(a),
    ),
    buildings: classifyFeatures(polygons, classifyBuilding),
    lines: classifyFeatures(lines, classifyLine),
    streetLabels: buildStreetLabels(lines, bounds),
    placeLabels: buildPlaceLabels(features, bounds),
  };
}
