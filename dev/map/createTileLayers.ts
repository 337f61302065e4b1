import {type LayerGroup, latLngBounds, layerGroup, tileLayer} from 'leaflet';

import manifest from '@/assets/tiles/manifest.json';
import type {ColorScheme} from '@/theme/colors';

const {region, world} = manifest;

export function createTileLayers(colorScheme: ColorScheme): LayerGroup {
  const directory = `/preview/tiles/${colorScheme}`;
  const {south, west, north, east} = region.bounds;
  return layerGroup([
    tileLayer(`${directory}/background.png`),
    tileLayer(`${directory}/world/{z}/{x}/{y}.png`, {
      maxZoom: world.maxZoom,
    }),
    tileLayer(`${directory}/region/{z}/{x}/{y}.png`, {
      bounds: latLngBounds([south, west], [north, east]),
      minZoom: region.minZoom,
      maxNativeZoom: region.maxZoom,
    }),
  ]);
}
