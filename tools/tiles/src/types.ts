import type {Feature, Geometry} from 'geojson';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export type Tags = Record<string, string | undefined>;

/** A feature in longitude and latitude, with its OpenStreetMap tags. */
export type OsmFeature = Feature<Geometry, Tags>;

/** Features by layer name. */
export type Layers = Record<string, Feature[]>;
