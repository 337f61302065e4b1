import {cp, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {WORLD_BOUNDS} from './bounds';
import {readFeatures} from './extract';
import {PALETTES, type Palette} from './palettes';
import {buildRegionLayers} from './regionLayers';
import {
  MAX_REGION_ZOOM,
  MIN_REGION_ZOOM,
  createRegionStylesheet,
} from './regionStyle';
import {
  initializeMapnik,
  renderBackground,
  renderBlocks,
  writeLayers,
} from './render';
import {countTiles, listTileBlocks} from './tileBlocks';
import type {Bounds} from './types';
import {buildWorldLayers} from './worldLayers';
import {MAX_WORLD_ZOOM, createWorldStylesheet} from './worldStyle';

// With its lower zooms and both themes, a region of this size adds about 200 MB to the app.
const MAX_TILE_COUNT = 4000;

function checkRegionSize(bounds: Bounds): void {
  const tileCount = countTiles(listTileBlocks(bounds, MAX_REGION_ZOOM));
  if (tileCount > MAX_TILE_COUNT) {
    throw new Error(
      `region must cover at most ${MAX_TILE_COUNT} tiles at zoom ${MAX_REGION_ZOOM}, got ${tileCount}; pass smaller --bounds`,
    );
  }
}

async function renderTheme(
  palette: Palette,
  bounds: Bounds,
  layerDirectory: string,
  themeDirectory: string,
): Promise<void> {
  await renderBackground(palette, path.join(themeDirectory, 'background.png'));
  for (let zoom = 0; zoom <= MAX_WORLD_ZOOM; zoom++) {
    await renderBlocks(
      listTileBlocks(WORLD_BOUNDS, zoom),
      createWorldStylesheet(palette, zoom),
      layerDirectory,
      path.join(themeDirectory, 'world'),
    );
  }
  for (let zoom = MIN_REGION_ZOOM; zoom <= MAX_REGION_ZOOM; zoom++) {
    await renderBlocks(
      listTileBlocks(bounds, zoom),
      createRegionStylesheet(palette, zoom),
      layerDirectory,
      path.join(themeDirectory, 'region'),
    );
  }
}

async function writeManifest(bounds: Bounds, directory: string): Promise<void> {
  const manifest = {
    region: {bounds, minZoom: MIN_REGION_ZOOM, maxZoom: MAX_REGION_ZOOM},
    world: {maxZoom: MAX_WORLD_ZOOM},
  };
  await writeFile(
    path.join(directory, 'manifest.json'),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
}

/** Replaces the tiles in `outputDirectory`, but only once all of them have rendered. */
export async function buildTiles(
  extractPath: string,
  bounds: Bounds,
  outputDirectory: string,
): Promise<void> {
  checkRegionSize(bounds);
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'loopin-tiles-'));
  const stagingDirectory = path.join(workDirectory, 'tiles');
  try {
    console.log(`Reading ${extractPath}`);
    const features = await readFeatures(extractPath, bounds, workDirectory);
    await writeLayers(buildRegionLayers(features, bounds), workDirectory);
    await writeLayers(buildWorldLayers(), workDirectory);

    initializeMapnik();
    for (const [theme, palette] of Object.entries(PALETTES)) {
      console.log(`Rendering the ${theme} theme`);
      const themeDirectory = path.join(stagingDirectory, theme);
      await renderTheme(palette, bounds, workDirectory, themeDirectory);
    }
    await writeManifest(bounds, stagingDirectory);

    for (const theme of Object.keys(PALETTES)) {
      await rm(path.join(outputDirectory, theme), {
        recursive: true,
        force: true,
      });
    }
    await cp(stagingDirectory, outputDirectory, {recursive: true});
    console.log(`Wrote ${outputDirectory}`);
  } finally {
    await rm(workDirectory, {recursive: true});
  }
}
