import type {Dayjs} from 'dayjs';

import type {OpeningSchedule} from '@/api/generated';

import {DAY_MS, convertToLocalTime, formatClockTime} from './localTime';

export interface DailyHours {
  weekday: string;
  hours: string;
}

export interface WeeklyHours {
  /** Seven days, starting with the restroom's today. */
  days: DailyHours[];
  /** One line that replaces `days` when all seven are the same. */
  summary: string | null;
}

interface LocalInterval {
  start: Dayjs;
  end: Dayjs;
  isOpen: boolean;
}

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const UNKNOWN_HOURS = 'Unknown';

/** An interval shorter than a day belongs whole to the day on which it starts. */
function clipToDay(interval: LocalInterval, dayStart: Dayjs): LocalInterval[] {
  const {start, end} = interval;
  const dayEnd = dayStart.add(1, 'day');
  if (end.diff(start) < DAY_MS) {
    return start.isSame(dayStart, 'day') ? [interval] : [];
  }
  if (!start.isBefore(dayEnd) || !end.isAfter(dayStart)) {
    return [];
  }
  return [
    {
      ...interval,
      start: start.isAfter(dayStart) ? start : dayStart,
      end: end.isBefore(dayEnd) ? end : dayEnd,
    },
  ];
}

function formatInterval(
  {start, end, isOpen}: LocalInterval,
  uses24HourClock: boolean,
): string {
  if (end.diff(start) === DAY_MS) {
    return isOpen ? 'Open 24 hours' : UNKNOWN_HOURS;
  }
  const range = `${formatClockTime(start, uses24HourClock)} – ${formatClockTime(end, uses24HourClock)}`;
  return isOpen ? range : `${range} (may vary)`;
}

/** Returns null when `schedule` says nothing about the coming week. */
export function getWeeklyHours(
  schedule: OpeningSchedule | null,
  now: number,
  uses24HourClock: boolean,
): WeeklyHours | null {
  if (schedule === null) {
    return null;
  }

  const convertTime = (time: string): Dayjs =>
    convertToLocalTime(Date.parse(time), schedule);
  const validUntil = convertTime(schedule.validUntil);
  const intervals = schedule.intervals.map(({start, end, state}) => ({
    start: convertTime(start),
    end: convertTime(end),
    isOpen: state === 'open',
  }));

  function formatDay(dayStart: Dayjs): string {
    if (dayStart.add(1, 'day').isAfter(validUntil)) {
      return UNKNOWN_HOURS;
    }
    const ranges = intervals
      .flatMap(interval => clipToDay(interval, dayStart))
      .map(interval => formatInterval(interval, uses24HourClock));
    return ranges.length === 0 ? 'Closed' : ranges.join(', ');
  }

  const today = convertToLocalTime(now, schedule).startOf('day');
  const days = DAY_OFFSETS.map(dayOffset => {
    const dayStart = today.add(dayOffset, 'day');
    return {weekday: dayStart.format('dddd'), hours: formatDay(dayStart)};
  });

  const todayHours = formatDay(today);
  if (days.some(({hours}) => hours !== todayHours)) {
    return {days, summary: null};
  }
  return todayHours === UNKNOWN_HOURS
    ? null
    : {days, summary: `${todayHours}, every day`};
}
