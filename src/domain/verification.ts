import dayjs from 'dayjs';

import type {Restroom} from '@/api/generated';

import {formatRelativeTime} from './relativeTime';

const STALE_AFTER_DAYS = 90;

export function isStale(
  restroom: Pick<Restroom, 'lastVerifiedAt' | 'createdAt'>,
  now: number,
): boolean {
  const confirmedAt = restroom.lastVerifiedAt ?? restroom.createdAt;
  // Hours, because dayjs shifts a difference in days by daylight saving time.
  return dayjs(now).diff(confirmedAt, 'hour', true) > STALE_AFTER_DAYS * 24;
}

export function isReportedLocked(
  {lockedUntil}: Pick<Restroom, 'lockedUntil'>,
  now: number,
): boolean {
  return lockedUntil !== null && now < Date.parse(lockedUntil);
}

export function formatLastVerified(
  {lastVerifiedAt}: Pick<Restroom, 'lastVerifiedAt'>,
  now: number,
): string {
  return lastVerifiedAt === null
    ? 'Not verified yet'
    : `Last verified ${formatRelativeTime(lastVerifiedAt, now)}`;
}
