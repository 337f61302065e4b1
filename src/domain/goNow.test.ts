import fc from 'fast-check';

import {USER_POSITION, buildRestroom, getPositionAt} from '@test/builders';
import {buildSchedule} from '@test/openingSchedules';

import {NO_FILTERS, matchesFilters} from './filters';
import {getDistanceMeters} from './geometry';
import {selectNearestRestroom} from './goNow';

const NOW = Date.parse('2026-06-01T12:00:00Z');
const WHEELCHAIR = {...NO_FILTERS, wheelchair: true};

function buildRestroomAt(distanceMeters, overrides = {}) {
  return buildRestroom({...getPositionAt(distanceMeters), ...overrides});
}

function buildClosedRestroomAt(distanceMeters, opensInHours = 5) {
  return buildRestroomAt(distanceMeters, {
    openingSchedule: buildSchedule(NOW, [[opensInHours, opensInHours + 1]]),
  });
}

function selectAtUserPosition(restrooms, filters = NO_FILTERS) {
  return selectNearestRestroom(restrooms, USER_POSITION, filters, NOW);
}

function listAlternatives(restrooms, filters = NO_FILTERS) {
  return selectAtUserPosition(restrooms, filters).alternatives.map(
    ({restroom}) => restroom,
  );
}

test('offers the nearest restroom', () => {
  const [far, near] = [buildRestroomAt(900), buildRestroomAt(300)];

  expect(selectAtUserPosition([far, near]).nearest.restroom).toBe(near);
});

test('breaks a tie by id', () => {
  const [first, second] = [buildRestroomAt(300), buildRestroomAt(300)];

  expect(selectAtUserPosition([second, first]).nearest.restroom).toBe(first);
});

test.each([
  ['reported gone', buildRestroomAt(100, {status: 'reportedGone'})],
  ['hidden', buildRestroomAt(100, {status: 'hidden'})],
  ['closed', buildClosedRestroomAt(100)],
])('skips a restroom that is %s', (_, skipped) => {
  const usable = buildRestroomAt(500);

  expect(selectAtUserPosition([skipped, usable]).nearest.restroom).toBe(usable);
});

test.each([
  ['stale', {createdAt: '2020-01-01T00:00:00Z'}],
  ['reported locked', {lockedUntil: '2026-06-05T00:00:00Z'}],
  [
    'of unknown state',
    {openingSchedule: buildSchedule(NOW, [[-1, 1, 'unknown']])},
  ],
])('still offers a restroom that is %s', (_, overrides) => {
  const near = buildRestroomAt(100, overrides);

  expect(
    selectAtUserPosition([near, buildRestroomAt(500)]).nearest.restroom,
  ).toBe(near);
});

test('prefers a farther restroom that matches the filters', () => {
  const accessible = buildRestroomAt(9000, {wheelchair: 'yes'});

  expect(
    selectAtUserPosition([buildRestroomAt(100), accessible], WHEELCHAIR),
  ).toMatchObject({
    nearest: {restroom: accessible},
    areFiltersIgnored: false,
  });
});

test('ignores the filters when the only match is beyond 10 km', () => {
  const near = buildRestroomAt(100);
  const accessible = buildRestroomAt(10_100, {wheelchair: 'yes'});

  expect(selectAtUserPosition([near, accessible], WHEELCHAIR)).toMatchObject({
    nearest: {restroom: near},
    areFiltersIgnored: true,
  });
});

test('is empty with nothing within 5 km, and names the nearest within 10 km', () => {
  const restroom = buildRestroomAt(5100);

  expect(selectAtUserPosition([restroom])).toMatchObject({
    kind: 'empty',
    nearestKnown: {restroom},
  });
});

test('names no restroom beyond 10 km', () => {
  expect(selectAtUserPosition([buildRestroomAt(10_100)])).toEqual({
    kind: 'empty',
    nearestKnown: null,
  });
});

test('reaches past 5 km when the nearer restrooms are closed', () => {
  const open = buildRestroomAt(8000);

  expect(
    selectAtUserPosition([buildClosedRestroomAt(100), open]).nearest.restroom,
  ).toBe(open);
});

test('names the restroom that opens first when all are closed', () => {
  const firstToOpen = buildClosedRestroomAt(900, 2);

  expect(
    selectAtUserPosition([buildClosedRestroomAt(100, 8), firstToOpen]),
  ).toMatchObject({
    kind: 'allUnavailable',
    firstToOpen: {restroom: firstToOpen},
  });
});

test('never says that a gone restroom opens first', () => {
  const gone = {...buildClosedRestroomAt(100), status: 'reportedGone'};

  expect(selectAtUserPosition([gone])).toEqual({
    kind: 'allUnavailable',
    firstToOpen: null,
  });
});

test('offers two alternatives regardless of the filters', () => {
  const others = [
    buildRestroomAt(100),
    buildRestroomAt(200),
    buildRestroomAt(300),
  ];
  const accessible = buildRestroomAt(900, {wheelchair: 'yes'});

  expect(listAlternatives([...others, accessible], WHEELCHAIR)).toEqual(
    others.slice(0, 2),
  );
});

test('skips an alternative within 15 m of one already offered', () => {
  const restrooms = [100, 110, 200, 214, 300].map(meters =>
    buildRestroomAt(meters),
  );

  expect(listAlternatives(restrooms)).toEqual([restrooms[2], restrooms[4]]);
});

test('lists accessible alternatives first when the wheelchair filter was ignored', () => {
  const [nearest, other] = [buildRestroomAt(100), buildRestroomAt(200)];
  const accessibleButPaid = buildRestroomAt(900, {
    wheelchair: 'yes',
    fee: 'paid',
  });

  expect(
    listAlternatives([nearest, other, accessibleButPaid], {
      ...WHEELCHAIR,
      free: true,
    }),
  ).toEqual([accessibleButPaid, other]);
});

describe('for any restrooms and filters', () => {
  const restroomsArbitrary = fc.array(
    fc
      .record({
        meters: fc.integer({min: 0, max: 12_000}),
        bearing: fc.integer({min: 0, max: 359}),
        status: fc.constantFrom('active', 'reportedGone', 'hidden'),
        wheelchair: fc.constantFrom('yes', 'no', 'unknown'),
        fee: fc.constantFrom('free', 'paid', 'unknown'),
      })
      .map(({meters, bearing, ...fields}) =>
        buildRestroom({...getPositionAt(meters, bearing), ...fields}),
      ),
    {maxLength: 20},
  );
  const filtersArbitrary = fc.record({
    wheelchair: fc.boolean(),
    changingTable: fc.constant(false),
    free: fc.boolean(),
  });

  test('no active match is nearer than the offer', () => {
    fc.assert(
      fc.property(
        restroomsArbitrary,
        filtersArbitrary,
        (restrooms, filters) => {
          const selection = selectAtUserPosition(restrooms, filters);
          fc.pre(selection.kind === 'found');

          const nearerMatches = restrooms.filter(
            restroom =>
              restroom.status === 'active' &&
              (selection.areFiltersIgnored ||
                matchesFilters(restroom, filters)) &&
              getDistanceMeters(USER_POSITION, restroom) <
                selection.nearest.distanceMeters,
          );
          expect(nearerMatches).toEqual([]);
        },
      ),
      {seed: 1},
    );
  });

  test('the order of the input does not matter', () => {
    fc.assert(
      fc.property(
        restroomsArbitrary,
        filtersArbitrary,
        (restrooms, filters) => {
          expect(
            selectAtUserPosition([...restrooms].reverse(), filters),
          ).toEqual(selectAtUserPosition(restrooms, filters));
        },
      ),
      {seed: 1},
    );
  });
});
