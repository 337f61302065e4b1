import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {filtersAtom} from '@/atoms/filtersAtom';
import {hasActiveFilter, matchesFilters} from '@/domain/filters';
import {GO_NOW_RADIUS_METERS, listEligibleRestrooms} from '@/domain/goNow';
import {useNow} from '@/hooks/useNow';
import {coversArea} from '@/offline/RestroomSnapshot';
import {
  filteredSnapshotAtom,
  nearbySnapshotAtom,
} from '@/offline/restroomCache';
import type {Coordinates} from '@/services/LocationService';

import {type SnapshotQuery, useSnapshotQuery} from './useSnapshotQuery';

/** Keeps what Go Now needs around `center` on the phone, ahead of the tap. */
export function useNearbyQuery(center: Coordinates | null): SnapshotQuery {
  const filters = useAtomValue(filtersAtom);
  const snapshot = useAtomValue(nearbySnapshotAtom);
  const now = useNow();

  const mayMissMatches = useMemo(
    () =>
      center !== null &&
      snapshot !== null &&
      hasActiveFilter(filters) &&
      !coversArea(snapshot, {center, radiusMeters: GO_NOW_RADIUS_METERS}) &&
      !listEligibleRestrooms(snapshot.restrooms, center, now).some(
        ({restroom}) => matchesFilters(restroom, filters),
      ),
    [center, snapshot, filters, now],
  );

  const nearbyQuery = useSnapshotQuery({
    purpose: 'nearby',
    snapshotAtom: nearbySnapshotAtom,
    center,
  });
  const filteredQuery = useSnapshotQuery({
    purpose: 'filtered',
    snapshotAtom: filteredSnapshotAtom,
    center: mayMissMatches ? center : null,
    filters,
  });

  return {
    isFetching: nearbyQuery.isFetching || filteredQuery.isFetching,
    hasFailed: nearbyQuery.hasFailed || filteredQuery.hasFailed,
    retry: () => {
      nearbyQuery.retry();
      filteredQuery.retry();
    },
  };
}
