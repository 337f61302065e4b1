import {formatLastVerified, isStale} from './verification';

const NOW = Date.parse('2026-06-01T12:00:00Z');
const NINETY_DAYS_AGO = '2026-03-03T12:00:00Z';
const JUST_OVER_NINETY_DAYS_AGO = '2026-03-03T11:59:59Z';
const YEARS_AGO = '2020-01-01T00:00:00Z';

test.each([
  [NINETY_DAYS_AGO, YEARS_AGO, false],
  [JUST_OVER_NINETY_DAYS_AGO, YEARS_AGO, true],
  [null, NINETY_DAYS_AGO, false],
  [null, JUST_OVER_NINETY_DAYS_AGO, true],
])(
  'verified %s, created %s: stale is %s',
  (lastVerifiedAt, createdAt, expected) => {
    expect(isStale({lastVerifiedAt, createdAt}, NOW)).toBe(expected);
  },
);

test.each([
  [null, 'Not verified yet'],
  ['2026-06-01T10:00:00Z', 'Last verified 2 hours ago'],
  ['2026-06-01T12:05:00Z', 'Last verified just now'],
])('words a verification at %s as "%s"', (lastVerifiedAt, expected) => {
  expect(formatLastVerified({lastVerifiedAt}, NOW)).toBe(expected);
});
