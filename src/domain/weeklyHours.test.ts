import {HOUR_MS, buildSchedule} from '@test/openingSchedules';

import {getWeeklyHours} from './weeklyHours';

const MONDAY_MIDNIGHT = Date.parse('2026-06-01T00:00:00Z');
const NOON = MONDAY_MIDNIGHT + 12 * HOUR_MS;

function getWeek(ranges, now = NOON) {
  return getWeeklyHours(buildSchedule(MONDAY_MIDNIGHT, ranges), now, true);
}

function listHours(ranges, now = NOON) {
  return getWeek(ranges, now).days.map(({hours}) => hours);
}

test('joins the intervals of one day and marks other days closed', () => {
  expect(
    getWeek([
      [9, 12],
      [13, 17],
    ]).days.slice(0, 2),
  ).toEqual([
    {weekday: 'Monday', hours: '09:00 – 12:00, 13:00 – 17:00'},
    {weekday: 'Tuesday', hours: 'Closed'},
  ]);
});

test('keeps an overnight interval on the day it starts', () => {
  expect(listHours([[20, 26]]).slice(0, 2)).toEqual([
    '20:00 – 02:00',
    'Closed',
  ]);
});

test('splits an interval of several days at midnight', () => {
  expect(listHours([[8, 66]]).slice(0, 3)).toEqual([
    '08:00 – 00:00',
    'Open 24 hours',
    '00:00 – 18:00',
  ]);
});

test('marks an interval of unknown state', () => {
  expect(listHours([[9, 17, 'unknown']])[0]).toBe('09:00 – 17:00 (may vary)');
});

test('summarises a week of identical days', () => {
  expect(getWeek([[0, 14 * 24]]).summary).toBe('Open 24 hours, every day');
});

test('starts on the restroom’s today, not on the phone’s', () => {
  const schedule = buildSchedule(MONDAY_MIDNIGHT, [[0, 1]], 13 * 60);

  expect(getWeeklyHours(schedule, NOON, true).days[0].weekday).toBe('Tuesday');
});

test('days past the end of the schedule are unknown', () => {
  expect(listHours([], NOON + 13 * 24 * HOUR_MS).slice(0, 2)).toEqual([
    'Closed',
    'Unknown',
  ]);
});

test('an expired schedule has no week', () => {
  expect(getWeek([[9, 17]], NOON + 20 * 24 * HOUR_MS)).toBeNull();
});
