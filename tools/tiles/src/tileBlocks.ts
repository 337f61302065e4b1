import {SphericalMercator} from '@mapbox/sphericalmercator';

import {toBox} from './bounds';
import type {Bounds} from './types';

const BLOCK_SIZE_TILES = 16;

export const mercator = new SphericalMercator();

/** A rectangle of tiles that is rendered as one image, so labels can span tiles. */
export interface TileBlock {
  zoom: number;
  x: number;
  y: number;
  columnCount: number;
  rowCount: number;
}

export function listTileBlocks(bounds: Bounds, zoom: number): TileBlock[] {
  const {minX, minY, maxX, maxY} = mercator.xyz(toBox(bounds), zoom);
  const blocks: TileBlock[] = [];
  for (let x = minX; x <= maxX; x += BLOCK_SIZE_TILES) {
    for (let y = minY; y <= maxY; y += BLOCK_SIZE_TILES) {
      blocks.push({
        zoom,
        x,
        y,
        columnCount: Math.min(BLOCK_SIZE_TILES, maxX - x + 1),
        rowCount: Math.min(BLOCK_SIZE_TILES, maxY - y + 1),
      });
    }
  }
  return blocks;
}

export function countTiles(blocks: TileBlock[]): number {
  return blocks.reduce(
    (count, block) => count + block.columnCount * block.rowCount,
    0,
  );
}

/** Returns west, south, east and north in Web Mercator metres. */
export function getBlockExtent(block: TileBlock): number[] {
  const {zoom, x, y, columnCount, rowCount} = block;
  const [west, , , north] = mercator.bbox(x, y, zoom, false, '900913');
  const [, south, east] = mercator.bbox(
    x + columnCount - 1,
    y + rowCount - 1,
    zoom,
    false,
    '900913',
  );
  return [west, south, east, north];
}
