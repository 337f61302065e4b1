import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

/** A time after `now` reads "just now": the phone's clock may lag the server's. */
export function formatRelativeTime(time: string | number, now: number): string {
  return dayjs(now).diff(time, 'minute') < 1
    ? 'just now'
    : dayjs(time).from(now);
}
