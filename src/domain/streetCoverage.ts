import tileManifest from '@/assets/tiles/manifest.json';
import type {MapCamera} from '@/services/MapView';

/** True where the bundled tiles leave only the background grid. */
export function isOutsideBundledStreets({center, zoom}: MapCamera): boolean {
  const {bounds, minZoom} = tileManifest.region;
  const isInsideRegion =
    center.lat >= bounds.south &&
    center.lat <= bounds.north &&
    center.lng >= bounds.west &&
    center.lng <= bounds.east;
  const roundedZoom = Math.round(zoom);
  return (
    roundedZoom > tileManifest.world.maxZoom &&
    (!isInsideRegion || roundedZoom < minZoom)
  );
}
