import assert from 'node:assert/strict';
import {test} from 'node:test';

import {buildSeaRings} from './sea';

const BOUNDS = {south: 0, west: 0, north: 10, east: 10};

function parseLine(text) {
  return text.split(' ').map(pair => pair.split(',').map(Number));
}

function formatRing(ring) {
  return [...new Set(ring.map(String))].join(' ');
}

test('the sea lies to the right of a coastline', () => {
  const {seas} = buildSeaRings([parseLine('5,-5 5,15')], BOUNDS);

  assert.deepEqual(seas.map(formatRing), ['5,0 5,10 10,10 10,0']);
});

test('two opposite shores enclose one strait', () => {
  const shores = [parseLine('4,0 4,10'), parseLine('6,10 6,0')];

  const {seas} = buildSeaRings(shores, BOUNDS);

  assert.deepEqual(seas.map(formatRing), ['4,0 4,10 6,10 6,0']);
});

test('a coastline that stops short of the bounds is extended to them', () => {
  const {seas} = buildSeaRings([parseLine('9,4 7,5 9,6')], BOUNDS);

  assert.deepEqual(seas.map(formatRing), ['9,4 7,5 9,6 10,6 10,4']);
});

test('ways that form a ring are an island', () => {
  const ways = [parseLine('6,6 4,6 4,4'), parseLine('4,4 6,4 6,6')];

  const {islands} = buildSeaRings(ways, BOUNDS);

  assert.deepEqual(islands.map(formatRing), ['6,6 4,6 4,4 6,4']);
});
