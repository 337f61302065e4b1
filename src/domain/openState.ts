import type {OpeningSchedule} from '@/api/generated';

import {DAY_MS, convertToLocalTime, formatClockTime} from './localTime';

export type OpenState =
  | {kind: 'open'; openUntil: number; isClosingTimeKnown: boolean}
  | {kind: 'closed'; opensAt: number | null}
  | {kind: 'unknown'};

export function getOpenState(
  schedule: OpeningSchedule | null,
  now: number,
): OpenState {
  if (schedule === null || now >= Date.parse(schedule.validUntil)) {
    return {kind: 'unknown'};
  }

  const {intervals, validUntil} = schedule;
  const index = intervals.findIndex(({end}) => now < Date.parse(end));
  const interval = intervals[index];
  if (interval === undefined) {
    return {kind: 'closed', opensAt: null};
  }

  const start = Date.parse(interval.start);
  if (now < start) {
    return {kind: 'closed', opensAt: interval.state === 'open' ? start : null};
  }
  if (interval.state === 'unknown') {
    return {kind: 'unknown'};
  }

  const openUntil = Date.parse(interval.end);
  const closedUntil = Date.parse(intervals[index + 1]?.start ?? validUntil);
  return {kind: 'open', openUntil, isClosingTimeKnown: openUntil < closedUntil};
}

/** Returns "Open until 9 PM" or "Closed · opens Mon 6 AM"; null when unknown. */
export function formatOpenState(
  schedule: OpeningSchedule | null,
  now: number,
  uses24HourClock: boolean,
): string | null {
  const state = getOpenState(schedule, now);
  if (schedule === null || state.kind === 'unknown') {
    return null;
  }

  if (state.kind === 'open') {
    if (state.openUntil - now >= DAY_MS) {
      return 'Open 24 hours';
    }
    const closingTime = convertToLocalTime(state.openUntil, schedule);
    return state.isClosingTimeKnown
      ? `Open until ${formatClockTime(closingTime, uses24HourClock)}`
      : 'Open now';
  }

  if (state.opensAt === null) {
    return 'Closed now';
  }
  const openingTime = convertToLocalTime(state.opensAt, schedule);
  const clockTime = formatClockTime(openingTime, uses24HourClock);
  const waitDays = (state.opensAt - now) / DAY_MS;
  if (waitDays < 1) {
    return `Closed · opens ${clockTime}`;
  }
  return waitDays < 6
    ? `Closed · opens ${openingTime.format('ddd')} ${clockTime}`
    : `Closed · opens ${openingTime.format('MMM D')}`;
}
