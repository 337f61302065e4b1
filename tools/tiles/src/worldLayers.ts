import {createRequire} from 'node:module';

import {area} from '@turf/area';
import {coordEach} from '@turf/meta';
import {geoEquirectangular} from 'd3-geo';
import {geoProject} from 'd3-geo-projection';
import type {Feature, FeatureCollection, MultiPolygon, Polygon} from 'geojson';
import {feature, mesh} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';

import {findLabelPosition} from './labels';
import type {Layers} from './types';

type Atlas = Topology<{
  land: GeometryCollection;
  countries: GeometryCollection<{name: string}>;
}>;

/** The atlas is spherical; drawn on a plane, Russia and Fiji would span the map. */
function cutAtAntimeridian<T extends Feature | FeatureCollection>(
  object: T,
): T {
  const degreeProjection = geoEquirectangular()
    .scale(180 / Math.PI)
    .translate([0, 0])
    .precision(0);
  const projected = geoProject(object, degreeProjection);
  coordEach(projected, position => {
    position[1] = -position[1];
  });
  return projected;
}

function buildCountryLabels(atlas: Atlas): Feature[] {
  return cutAtAntimeridian(feature(atlas, atlas.objects.countries))
    .features.map(({geometry, properties}) => ({
      type: 'Feature' as const,
      geometry: {
        type: 'Point' as const,
        coordinates: findLabelPosition(geometry as Polygon | MultiPolygon),
      },
      properties: {name: properties.name, areaKm2: area(geometry) / 1e6},
    }))
    .sort((a, b) => b.properties.areaKm2 - a.properties.areaKm2);
}

export function buildWorldLayers(): Layers {
  const require = createRequire(import.meta.url);
  const atlas: Atlas = require('world-atlas/countries-50m.json');
  const borders: Feature = {
    type: 'Feature',
    properties: {},
    geometry: mesh(atlas, atlas.objects.countries, (a, b) => a !== b),
  };
  return {
    land: cutAtAntimeridian(feature(atlas, atlas.objects.land)).features,
    borders: [cutAtAntimeridian(borders)],
    countryLabels: buildCountryLabels(atlas),
  };
}
