import type {Restroom} from '@/api/generated';
import {type Area, containsArea, getDistanceMeters} from '@/domain/geometry';

const MAX_NEARBY_COUNT = 500;

/** The server measures on a slightly different Earth, so the rim is not trusted. */
const COVERAGE_FACTOR = 0.99;

/** What the server reported at one moment. */
export interface RestroomSnapshot {
  /** When the request started, so that a slow reply never outranks a later write. */
  fetchedAt: number;
  restrooms: Restroom[];
  /** The area in which `restrooms` is complete; null for a partial selection. */
  coverage: Area | null;
  removedIds?: string[];
}

/** `restrooms` is the reply to an unfiltered request for `area`, nearest first. */
export function getCoverage(area: Area, restrooms: Restroom[]): Area {
  const lastIncluded = restrooms[MAX_NEARBY_COUNT - 1];
  const radiusMeters = lastIncluded
    ? getDistanceMeters(area.center, lastIncluded)
    : area.radiusMeters;
  return {center: area.center, radiusMeters: radiusMeters * COVERAGE_FACTOR};
}

/** Replies can arrive out of order. A `stored` dated after `now` means the clock was set back. */
export function selectNewerSnapshot(
  stored: RestroomSnapshot | null,
  received: RestroomSnapshot,
  now: number,
): RestroomSnapshot {
  const isStoredNewer =
    stored !== null &&
    stored.fetchedAt > received.fetchedAt &&
    stored.fetchedAt <= now;
  return isStoredNewer ? stored : received;
}

export function coversArea(
  snapshot: RestroomSnapshot | null,
  area: Area,
): boolean {
  return snapshot?.coverage ? containsArea(snapshot.coverage, area) : false;
}
