import type {OpeningSchedule} from '@/api/generated';

import {formatTimestamp} from './builders';

export const HOUR_MS = 60 * 60 * 1000;

type HourRange = [start: number, end: number, state?: 'open' | 'unknown'];

/** `ranges` are in hours from `originMs`. The schedule is valid for 14 days. */
export function buildSchedule(
  originMs: number,
  ranges: HourRange[],
  utcOffsetMinutes = 0,
): OpeningSchedule {
  const formatHour = (hour: number) =>
    formatTimestamp(originMs + hour * HOUR_MS);
  return {
    validUntil: formatHour(14 * 24),
    intervals: ranges.map(([start, end, state = 'open']) => ({
      start: formatHour(start),
      end: formatHour(end),
      state,
    })),
    utcOffsets: [{start: formatHour(-24), minutes: utcOffsetMinutes}],
  };
}
