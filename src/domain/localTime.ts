import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type {OpeningSchedule} from '@/api/generated';

dayjs.extend(utc);

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns a UTC date whose fields read as the restroom's wall clock. */
export function convertToLocalTime(
  instant: number,
  {utcOffsets}: OpeningSchedule,
): Dayjs {
  const offset =
    utcOffsets.filter(({start}) => Date.parse(start) <= instant).pop() ??
    utcOffsets[0];
  return dayjs.utc(instant).add(offset?.minutes ?? 0, 'minute');
}

export function formatClockTime(time: Dayjs, uses24HourClock: boolean): string {
  if (uses24HourClock) {
    return time.format('HH:mm');
  }
  return time.format(time.minute() === 0 ? 'h A' : 'h:mm A');
}
