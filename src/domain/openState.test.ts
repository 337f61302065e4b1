import {HOUR_MS, buildSchedule} from '@test/openingSchedules';

import {formatOpenState, getOpenState} from './openState';

const MONDAY_MIDNIGHT = Date.parse('2026-06-01T00:00:00Z');
const NOON = MONDAY_MIDNIGHT + 12 * HOUR_MS;

test.each([
  [8.99, 'closed'],
  [9, 'open'],
  [16.99, 'open'],
  [17, 'closed'],
  [14 * 24, 'unknown'],
])('at hour %d, a schedule of 9 to 17 is %s', (hour, expectedKind) => {
  const schedule = buildSchedule(MONDAY_MIDNIGHT, [[9, 17]]);

  const state = getOpenState(schedule, MONDAY_MIDNIGHT + hour * HOUR_MS);

  expect(state.kind).toBe(expectedKind);
});

test('a missing schedule has no wording', () => {
  expect(formatOpenState(null, NOON, false)).toBeNull();
});

test.each([
  [[[9, 21]], 'Open until 9 PM'],
  [[[9, 21.5]], 'Open until 9:30 PM'],
  [[[0, 14 * 24]], 'Open 24 hours'],
  [
    [
      [9, 13],
      [13, 17, 'unknown'],
    ],
    'Open now',
  ],
  [[[9, 17, 'unknown']], null],
  [[[30, 40]], 'Closed · opens 6 AM'],
  [[[54, 60]], 'Closed · opens Wed 6 AM'],
  [[[240, 250]], 'Closed · opens Jun 11'],
  [[[13, 17, 'unknown']], 'Closed now'],
  [[], 'Closed now'],
])('at noon, the hours %j read %j', (ranges, expectedText) => {
  const schedule = buildSchedule(MONDAY_MIDNIGHT, ranges);

  expect(formatOpenState(schedule, NOON, false)).toBe(expectedText);
});

test('prints the restroom’s local time on a 24-hour clock', () => {
  const schedule = buildSchedule(MONDAY_MIDNIGHT, [[9, 15]], 330);

  expect(formatOpenState(schedule, NOON, true)).toBe('Open until 20:30');
});

test('uses the offset in force at the closing time', () => {
  const schedule = buildSchedule(MONDAY_MIDNIGHT, [[9, 20]], 60);
  schedule.utcOffsets.push({start: '2026-06-01T15:00:00Z', minutes: 120});

  expect(formatOpenState(schedule, NOON, true)).toBe('Open until 22:00');
});
