import {USER_POSITION, buildRestroom, getPositionAt} from '@test/builders';

import {mergeRestrooms} from './mergeRestrooms';

const COVERAGE = {center: USER_POSITION, radiusMeters: 1000};

function buildSnapshot(fetchedAt, restrooms, coverage = null) {
  return {fetchedAt, restrooms, coverage};
}

test('the newest snapshot decides, whatever the order given', () => {
  const original = buildRestroom({name: 'Original'});
  const renamed = {...original, name: 'Renamed'};

  const merged = mergeRestrooms(
    [buildSnapshot(2, [renamed]), buildSnapshot(1, [original])],
    [],
  );

  expect(merged).toEqual([renamed]);
});

test('a newer snapshot removes only the restrooms inside its coverage', () => {
  const inside = buildRestroom(getPositionAt(900));
  const outside = buildRestroom(getPositionAt(1100));

  const merged = mergeRestrooms(
    [buildSnapshot(1, [inside, outside]), buildSnapshot(2, [], COVERAGE)],
    [],
  );

  expect(merged).toEqual([outside]);
});

test('a fetch that started before a write does not remove the new pin', () => {
  const created = buildRestroom();

  const merged = mergeRestrooms(
    [buildSnapshot(2, [created]), buildSnapshot(1, [], COVERAGE)],
    [],
  );

  expect(merged).toEqual([created]);
});

test('a removed restroom returns with a later fetch that lists it', () => {
  const restroom = buildRestroom();
  const removal = {...buildSnapshot(1, []), removedIds: [restroom.id]};

  const merged = mergeRestrooms([removal, buildSnapshot(2, [restroom])], []);

  expect(merged).toEqual([restroom]);
});

test('leaves out a hidden restroom', () => {
  const hidden = buildRestroom({status: 'hidden'});

  expect(mergeRestrooms([buildSnapshot(1, [hidden])], [])).toEqual([]);
});
