import {memo} from 'react';
import {Platform, Settings} from 'react-native';
import {LocalTile, UrlTile} from 'react-native-maps';

import manifest from '@/assets/tiles/manifest.json';
import type {ColorScheme} from '@/theme/colors';

const TILE_SIZE_PIXELS = 512;

// A template without placeholders repeats one tile everywhere.
const BACKGROUND_PATH = 'background.png';
const WORLD_PATH = 'world/{z}/{x}/{y}.png';
const REGION_PATH = 'region/{z}/{x}/{y}.png';

interface TileLayersProps {
  colorScheme: ColorScheme;
}

/** MapKit stacks layers in mount order. Only UrlTile can enlarge a tile past its zoom. */
function IosTileLayers({colorScheme}: TileLayersProps) {
  // AppDelegate.swift registers this value.
  const directoryUrl = `${Settings.get('tileDirectoryUrl')}${colorScheme}`;
  return (
    <>
      <UrlTile
        urlTemplate={`${directoryUrl}/${BACKGROUND_PATH}`}
        tileSize={TILE_SIZE_PIXELS}
        shouldReplaceMapContent
      />
      <UrlTile
        urlTemplate={`${directoryUrl}/${WORLD_PATH}`}
        tileSize={TILE_SIZE_PIXELS}
        maximumNativeZ={manifest.world.maxZoom}
        // A 3x screen requests tiles up to one level above the camera's zoom.
        maximumZ={manifest.world.maxZoom + 1}
      />
      <UrlTile
        urlTemplate={`${directoryUrl}/${REGION_PATH}`}
        tileSize={TILE_SIZE_PIXELS}
        minimumZ={manifest.region.minZoom}
        maximumNativeZ={manifest.region.maxZoom}
      />
    </>
  );
}

/** Only LocalTile can read Android assets. Negative indexes keep lines and circles on top. */
function AndroidTileLayers({colorScheme}: TileLayersProps) {
  const paths = [BACKGROUND_PATH, WORLD_PATH, REGION_PATH];
  return paths.map((path, index) => (
    <LocalTile
      key={path}
      useAssets
      pathTemplate={`tiles/${colorScheme}/${path}`}
      tileSize={TILE_SIZE_PIXELS}
      zIndex={index - paths.length}
    />
  ));
}

export const TileLayers = memo<TileLayersProps>(
  Platform.OS === 'ios' ? IosTileLayers : AndroidTileLayers,
);
