import assert from 'node:assert/strict';
import {test} from 'node:test';

import {WORLD_BOUNDS} from './bounds';
import {countTiles, listTileBlocks} from './tileBlocks';

test('blocks cover the world with 4 ** zoom tiles', () => {
  assert.equal(countTiles(listTileBlocks(WORLD_BOUNDS, 5)), 4 ** 5);
});

test('a small region is one block of only the tiles that it touches', () => {
  const bounds = {south: 60.1642, west: 24.9352, north: 60.1791, east: 24.9534};

  assert.deepEqual(listTileBlocks(bounds, 12), [
    {zoom: 12, x: 2331, y: 1185, columnCount: 1, rowCount: 1},
  ]);
});
