import {USER_POSITION, getPositionAt} from '@test/builders';

import {isOutsideBundledStreets} from './streetCoverage';

test.each([
  ['the bundled region', USER_POSITION, 15, false],
  ['the world view', getPositionAt(500_000), 3, false],
  ['streets beyond the region', getPositionAt(20_000), 15, true],
  ['a zoom between the world and the region', USER_POSITION, 9, true],
])('%s', (_, center, zoom, expected) => {
  expect(isOutsideBundledStreets({center, zoom})).toBe(expected);
});
