import type {Coordinates} from '@/services/LocationService';

import type {KnownRestroom} from './KnownRestroom';
import {type RestroomFilters, matchesFilters} from './filters';
import {getDistanceMeters} from './geometry';
import {type NearbyRestroom, sortByDistance} from './nearbyRestrooms';
import {getOpenState} from './openState';

export const GO_NOW_RADIUS_METERS = 10_000;
export const EMPTY_STATE_RADIUS_METERS = 5_000;

const ALTERNATIVE_COUNT = 2;
const SAME_SITE_RADIUS_METERS = 15;

export interface GoNowOffer {
  kind: 'found';
  nearest: NearbyRestroom;
  alternatives: NearbyRestroom[];
  areFiltersIgnored: boolean;
}

export type GoNowSelection =
  | GoNowOffer
  | {kind: 'allUnavailable'; firstToOpen: NearbyRestroom | null}
  | {kind: 'empty'; nearestKnown: NearbyRestroom | null};

function isEligible(restroom: KnownRestroom, now: number): boolean {
  return (
    restroom.status === 'active' &&
    getOpenState(restroom.openingSchedule, now).kind !== 'closed'
  );
}

function listRestroomsInRange(
  restrooms: KnownRestroom[],
  position: Coordinates,
): NearbyRestroom[] {
  return sortByDistance(restrooms, position).filter(
    ({restroom, distanceMeters}) =>
      restroom.status !== 'hidden' && distanceMeters <= GO_NOW_RADIUS_METERS,
  );
}

/** Returns the restrooms that Go Now may offer, nearest first. */
export function listEligibleRestrooms(
  restrooms: KnownRestroom[],
  position: Coordinates,
  now: number,
): NearbyRestroom[] {
  return listRestroomsInRange(restrooms, position).filter(({restroom}) =>
    isEligible(restroom, now),
  );
}

function selectAlternatives(
  nearest: NearbyRestroom,
  candidates: NearbyRestroom[],
): NearbyRestroom[] {
  const offered = [nearest];
  for (const candidate of candidates) {
    const isAtOfferedSite = offered.some(
      ({restroom}) =>
        getDistanceMeters(restroom, candidate.restroom) <=
        SAME_SITE_RADIUS_METERS,
    );
    if (!isAtOfferedSite) {
      offered.push(candidate);
    }
    if (offered.length > ALTERNATIVE_COUNT) {
      break;
    }
  }
  return offered.slice(1);
}

function sortAccessibleFirst(candidates: NearbyRestroom[]): NearbyRestroom[] {
  return [
    ...candidates.filter(({restroom}) => restroom.wheelchair === 'yes'),
    ...candidates.filter(({restroom}) => restroom.wheelchair !== 'yes'),
  ];
}

function selectFirstToOpen(
  candidates: NearbyRestroom[],
  now: number,
): NearbyRestroom | null {
  let firstToOpen = null;
  let earliestOpening = Infinity;
  for (const candidate of candidates) {
    const {status, openingSchedule} = candidate.restroom;
    const state = getOpenState(openingSchedule, now);
    const opensAt = state.kind === 'closed' ? state.opensAt : null;
    if (status === 'active' && opensAt !== null && opensAt < earliestOpening) {
      firstToOpen = candidate;
      earliestOpening = opensAt;
    }
  }
  return firstToOpen;
}

export function selectNearestRestroom(
  restrooms: KnownRestroom[],
  position: Coordinates,
  filters: RestroomFilters,
  now: number,
): GoNowSelection {
  const inRange = listRestroomsInRange(restrooms, position);
  const eligible = inRange.filter(({restroom}) => isEligible(restroom, now));

  const [closest] = inRange;
  if (!closest || closest.distanceMeters > EMPTY_STATE_RADIUS_METERS) {
    return {kind: 'empty', nearestKnown: eligible[0] ?? closest ?? null};
  }

  const match = eligible.find(({restroom}) =>
    matchesFilters(restroom, filters),
  );
  const nearest = match ?? eligible[0];
  if (!nearest) {
    return {
      kind: 'allUnavailable',
      firstToOpen: selectFirstToOpen(inRange, now),
    };
  }

  const areFiltersIgnored = match === undefined;
  const candidates =
    areFiltersIgnored && filters.wheelchair
      ? sortAccessibleFirst(eligible)
      : eligible;
  return {
    kind: 'found',
    nearest,
    alternatives: selectAlternatives(nearest, candidates),
    areFiltersIgnored,
  };
}
