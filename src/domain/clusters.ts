import Supercluster from 'supercluster';

import type {MapCamera, MapMarker} from '@/services/MapView';

import type {KnownRestroom} from './KnownRestroom';
import {createRestroomMarker} from './markers';
import {MAX_ZOOM, type Size, getViewportBounds} from './mercator';

export const MAX_MARKER_COUNT = 80;

const CLUSTER_RADIUS = 44;
/** Markers just outside the viewport are mounted, so that a short pan finds them there. */
const OVERSCAN_FACTOR = 1.5;

export type ClusterIndex = Supercluster<{restroom: KnownRestroom}>;

export interface ClusteredMarker {
  marker: MapMarker;
  /** The zoom at which a cluster splits; null for a single restroom. */
  expansionZoom: number | null;
}

export function createClusterIndex(restrooms: KnownRestroom[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: 256,
    maxZoom: MAX_ZOOM - 1,
  });
  return index.load(
    restrooms.map(restroom => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [restroom.lng, restroom.lat]},
      properties: {restroom},
    })),
  );
}

/** Clusters more coarsely than `camera.zoom` until `maxCount` markers suffice. */
export function listClusteredMarkers(
  index: ClusterIndex,
  camera: MapCamera,
  size: Size,
  maxCount: number,
  now: number,
): ClusteredMarker[] {
  const bounds = getViewportBounds(camera, {
    width: size.width * OVERSCAN_FACTOR,
    height: size.height * OVERSCAN_FACTOR,
  });
  let zoom = Math.round(camera.zoom);
  let features = index.getClusters(bounds, zoom);
  while (features.length > maxCount && zoom > 0) {
    zoom -= 1;
    features = index.getClusters(bounds, zoom);
  }

  return features.map(({geometry, properties}) => {
    if (!('cluster' in properties)) {
      return {
        marker: createRestroomMarker(properties.restroom, now),
        expansionZoom: null,
      };
    }
    const [lng, lat] = geometry.coordinates as [number, number];
    const count = properties.point_count;
    return {
      marker: {
        // `cluster_id` changes with every new index; the position does not.
        id: `cluster:${lat.toFixed(5)},${lng.toFixed(5)}`,
        lat,
        lng,
        appearance: {kind: 'cluster', count},
        accessibilityLabel: `${count} restrooms`,
      },
      expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
    };
  });
}
