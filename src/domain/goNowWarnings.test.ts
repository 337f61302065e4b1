import {USER_POSITION, buildRestroom} from '@test/builders';

import {NO_FILTERS} from './filters';
import {listGoNowWarnings} from './goNowWarnings';

const NOW = Date.parse('2026-06-01T12:00:00Z');
const FIX = {...USER_POSITION, accuracyMeters: 8, timestamp: NOW};

function listWarnings(restroomFields, context = {}) {
  return listGoNowWarnings(buildRestroom(restroomFields), {
    filters: NO_FILTERS,
    areFiltersIgnored: false,
    fix: FIX,
    units: 'metric',
    now: NOW,
    ...context,
  });
}

test('has no warning once a locked report has expired', () => {
  expect(listWarnings({lockedUntil: '2026-05-31T00:00:00Z'})).toEqual([]);
});

test.each([
  [{lockedUntil: '2026-06-02T00:00:00Z'}, 'locked'],
  [{accessRestriction: 'customers'}, 'customers only'],
  [{accessRestriction: 'key'}, 'a key'],
  [{goneReports: 1}, '1 person says it’s gone'],
  [{goneReports: 2}, '2 people say it’s gone'],
])('warns about a restroom with %j', (fields, expectedText) => {
  expect(listWarnings(fields)).toEqual([expect.stringContaining(expectedText)]);
});

test.each([
  [{areFiltersIgnored: true}, 'Filters ignored'],
  [{filters: {...NO_FILTERS, free: true}}, 'doesn’t match your filters'],
  [{fix: {...FIX, timestamp: NOW - 600_000}}, 'from 10 minutes ago'],
  [{fix: {...FIX, accuracyMeters: 3000}}, 'approximate, to about 3 km'],
])('warns in the context %j', (context, expectedText) => {
  expect(listWarnings({}, context)).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

test('lists every warning that applies', () => {
  const warnings = listWarnings(
    {accessRestriction: 'key', goneReports: 1},
    {areFiltersIgnored: true},
  );

  expect(warnings).toHaveLength(3);
});
