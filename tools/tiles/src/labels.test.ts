import assert from 'node:assert/strict';
import {test} from 'node:test';

import {abbreviateStreetName} from './labels';

test('street types and quadrants are abbreviated', () => {
  assert.equal(abbreviateStreetName('14th Street Northwest'), '14th St NW');
});

test('the first word of a name is kept', () => {
  assert.equal(abbreviateStreetName('Avenue Road'), 'Avenue Rd');
});
