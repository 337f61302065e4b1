import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {filtersAtom} from '@/atoms/filtersAtom';
import {
  EMPTY_STATE_RADIUS_METERS,
  type GoNowSelection,
  selectNearestRestroom,
} from '@/domain/goNow';
import type {NearbyRestroom} from '@/domain/nearbyRestrooms';
import {useNow} from '@/hooks/useNow';
import {useUserLocation} from '@/hooks/useUserLocation';
import {coversArea} from '@/offline/RestroomSnapshot';
import {knownRestroomsAtom} from '@/offline/knownRestroomsAtom';
import {nearbySnapshotAtom} from '@/offline/restroomCache';
import type {LocationFailure} from '@/services/LocationService';

export type GoNowState =
  | GoNowSelection
  | {kind: 'locating'}
  | {kind: 'locationNeeded'; failure: LocationFailure}
  | {kind: 'loading'}
  | {kind: 'notSaved'; nearestKnown: NearbyRestroom | null};

export type NoRestroomState = Extract<
  GoNowState,
  {kind: 'empty' | 'allUnavailable' | 'notSaved'}
>;

export function isNoRestroomState(state: GoNowState): state is NoRestroomState {
  return ['empty', 'allUnavailable', 'notSaved'].includes(state.kind);
}

/** Decides from what the phone already has, so Go Now never waits for a request. */
export function useGoNowState(hasFetchFailed: boolean): GoNowState {
  const {status, fix} = useUserLocation();
  const restrooms = useAtomValue(knownRestroomsAtom);
  const nearbySnapshot = useAtomValue(nearbySnapshotAtom);
  const filters = useAtomValue(filtersAtom);
  const now = useNow();

  return useMemo(() => {
    if (status !== 'located') {
      return status === 'locating'
        ? {kind: 'locating'}
        : {kind: 'locationNeeded', failure: status};
    }

    const selection = selectNearestRestroom(restrooms, fix, filters, now);
    const emptyArea = {center: fix, radiusMeters: EMPTY_STATE_RADIUS_METERS};
    if (selection.kind !== 'empty' || coversArea(nearbySnapshot, emptyArea)) {
      return selection;
    }
    return hasFetchFailed
      ? {kind: 'notSaved', nearestKnown: selection.nearestKnown}
      : {kind: 'loading'};
  }, [status, fix, restrooms, nearbySnapshot, filters, now, hasFetchFailed]);
}
