import {skipToken, useQuery} from '@tanstack/react-query';
import {type WritableAtom, useSetAtom} from 'jotai';

import {listNearbyRestrooms} from '@/api/generated';
import {
  NO_FILTERS,
  type RestroomFilters,
  hasActiveFilter,
} from '@/domain/filters';
import {queryKeys} from '@/hooks/queryKeys';
import {useApiClient} from '@/hooks/useApiClient';
import {
  type RestroomSnapshot,
  getCoverage,
  selectNewerSnapshot,
} from '@/offline/RestroomSnapshot';
import type {Coordinates} from '@/services/LocationService';

/** The server's maximum. Where restrooms are sparse, it covers a long drive offline. */
export const FETCH_RADIUS_METERS = 50_000;

type SnapshotAtom = WritableAtom<
  RestroomSnapshot | null,
  [(previous: RestroomSnapshot | null) => RestroomSnapshot],
  void
>;

interface SnapshotQueryOptions {
  /** Separates the queries of different atoms around the same centre. */
  purpose: 'nearby' | 'filtered' | 'viewport';
  snapshotAtom: SnapshotAtom;
  /** Null disables the query. */
  center: Coordinates | null;
  filters?: RestroomFilters;
}

export interface SnapshotQuery {
  isFetching: boolean;
  /** Stays true during a retry, until one succeeds. */
  hasFailed: boolean;
  retry: () => void;
}

/** Keeps `snapshotAtom` filled with the restrooms nearest to `center`. */
export function useSnapshotQuery({
  purpose,
  snapshotAtom,
  center,
  filters = NO_FILTERS,
}: SnapshotQueryOptions): SnapshotQuery {
  const client = useApiClient();
  const setSnapshot = useSetAtom(snapshotAtom);

  // The request takes no abort signal: a driver on a slow connection changes
  // `center` faster than replies arrive, and would never receive one.
  async function fetchSnapshot(origin: Coordinates): Promise<number> {
    const fetchedAt = Date.now();
    const {data} = await listNearbyRestrooms({
      client,
      query: {
        ...origin,
        radius: FETCH_RADIUS_METERS,
        wheelchair: filters.wheelchair ? 'yes' : undefined,
        changingTable: filters.changingTable ? 'yes' : undefined,
        fee: filters.free ? 'free' : undefined,
      },
      throwOnError: true,
    });
    const area = {center: origin, radiusMeters: FETCH_RADIUS_METERS};
    const snapshot = {
      fetchedAt,
      restrooms: data.items,
      coverage: hasActiveFilter(filters) ? null : getCoverage(area, data.items),
    };
    setSnapshot(previous =>
      selectNewerSnapshot(previous, snapshot, Date.now()),
    );
    return fetchedAt;
  }

  const query = useQuery({
    queryKey: queryKeys.nearby({purpose, center, filters}),
    queryFn: center ? () => fetchSnapshot(center) : skipToken,
    // The atom holds one area, so returning to an earlier one must fetch again.
    gcTime: 0,
  });

  return {
    isFetching: query.isFetching,
    hasFailed: query.isError || query.errorUpdatedAt > query.dataUpdatedAt,
    retry: () => {
      if (center) {
        query.refetch();
      }
    },
  };
}
