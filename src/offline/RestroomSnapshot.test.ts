import {USER_POSITION, buildRestroom, getPositionAt} from '@test/builders';

import {getCoverage, selectNewerSnapshot} from './RestroomSnapshot';

const AREA = {center: USER_POSITION, radiusMeters: 50_000};

test.each([
  [499, 49_500],
  [500, 990],
])('a reply of %d restrooms covers %d m', (count, expectedMeters) => {
  const restrooms = Array(count).fill(buildRestroom(getPositionAt(1000)));

  expect(getCoverage(AREA, restrooms).radiusMeters).toBeCloseTo(expectedMeters);
});

test.each([
  ['replaces an older snapshot', 10, 20],
  ['keeps a snapshot that overtook the reply', 25, 25],
  ['replaces a snapshot dated in the future', 99, 20],
])('a reply %s', (_, storedAt, expectedFetchedAt) => {
  const selected = selectNewerSnapshot(
    {fetchedAt: storedAt},
    {fetchedAt: 20},
    30,
  );

  expect(selected.fetchedAt).toBe(expectedFetchedAt);
});
