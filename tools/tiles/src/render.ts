import {existsSync} from 'node:fs';
import {mkdir, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import {promisify} from 'node:util';

import mapnik from '@mapnik/mapnik';
import {coordEach} from '@turf/meta';
import type {FeatureCollection} from 'geojson';

import type {Palette} from './palettes';
import {type Stylesheet, getLayerPath, serializeStylesheet} from './stylesheet';
import {type TileBlock, getBlockExtent, mercator} from './tileBlocks';
import type {Layers} from './types';

const TILE_SIZE_PIXELS = 512;
const PIXELS_PER_POINT = 2;
const GRID_CELL_PIXELS = 64;
const PNG_FORMAT = 'png8:c=64:m=h:z=9';

export function initializeMapnik(): void {
  const fontPath = createRequire(import.meta.url).resolve(
    'pretendard-std/dist/public/static/PretendardStd-Medium.otf',
  );
  mapnik.register_default_input_plugins();
  mapnik.register_fonts(path.dirname(fontPath));
}

/** An empty layer gets no file, because Mapnik rejects an empty collection. */
export async function writeLayers(
  layers: Layers,
  layerDirectory: string,
): Promise<void> {
  for (const [layer, features] of Object.entries(layers)) {
    if (features.length === 0) {
      continue;
    }
    // Layers share position arrays, so each is projected in a copy of its own.
    const collection: FeatureCollection = JSON.parse(
      JSON.stringify({type: 'FeatureCollection', features}),
    );
    coordEach(collection, position => {
      [position[0], position[1]] = mercator.forward([position[0], position[1]]);
    });
    await writeFile(
      getLayerPath(layerDirectory, layer),
      JSON.stringify(collection),
    );
  }
}

async function writePng(
  view: mapnik.ImageView,
  filePath: string,
): Promise<void> {
  await mkdir(path.dirname(filePath), {recursive: true});
  // ImageView.encodeSync ignores the view and encodes the whole image.
  await writeFile(
    filePath,
    await promisify(view.encode.bind(view))(PNG_FORMAT),
  );
}

export async function renderBlocks(
  blocks: TileBlock[],
  stylesheet: Stylesheet,
  layerDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const size = TILE_SIZE_PIXELS;
  const map = new mapnik.Map(size, size);
  const passes = stylesheet.passes.filter(({layer}) =>
    existsSync(getLayerPath(layerDirectory, layer)),
  );
  map.fromStringSync(
    serializeStylesheet({...stylesheet, passes}, layerDirectory),
    {
      strict: true,
    },
  );

  for (const block of blocks) {
    const {zoom, x, y, columnCount, rowCount} = block;
    const image = new mapnik.Image(columnCount * size, rowCount * size);
    map.resize(columnCount * size, rowCount * size);
    map.extent = getBlockExtent(block);
    await promisify(map.render.bind(map))(image, {scale: PIXELS_PER_POINT});

    for (let column = 0; column < columnCount; column++) {
      for (let row = 0; row < rowCount; row++) {
        await writePng(
          image.view(column * size, row * size, size, size),
          path.join(outputDirectory, `${zoom}/${x + column}/${y + row}.png`),
        );
      }
    }
  }
}

/** Renders the tile that repeats wherever no other tile exists. */
export async function renderBackground(
  palette: Palette,
  filePath: string,
): Promise<void> {
  const size = TILE_SIZE_PIXELS;
  const image = new mapnik.Image(size, size);
  const gridColor = new mapnik.Color(palette.grid);
  image.fillSync(new mapnik.Color(palette.land));
  for (let offset = 0; offset < size; offset += GRID_CELL_PIXELS) {
    for (let index = 0; index < size; index++) {
      image.setPixel(offset, index, gridColor);
      image.setPixel(index, offset, gridColor);
    }
  }
  await writePng(image.view(0, 0, size, size), filePath);
}
