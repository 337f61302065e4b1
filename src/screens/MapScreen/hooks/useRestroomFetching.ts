import {useAtomValue} from 'jotai';

import {type Area, getDistanceMeters} from '@/domain/geometry';
import {GO_NOW_RADIUS_METERS} from '@/domain/goNow';
import {useRestroomEvents} from '@/hooks/useRestroomEvents';
import {useUserLocation} from '@/hooks/useUserLocation';
import {coversArea} from '@/offline/RestroomSnapshot';
import {
  nearbySnapshotAtom,
  viewportSnapshotAtom,
} from '@/offline/restroomCache';

import {useNearbyQuery} from './useNearbyQuery';
import {useSettledPosition} from './useSettledPosition';
import {FETCH_RADIUS_METERS, useSnapshotQuery} from './useSnapshotQuery';

const REFETCH_DISTANCE_METERS = 400;
const MAX_VIEWPORT_RADIUS_METERS = 200_000;

export interface RestroomFetching {
  isFetching: boolean;
  hasFailed: boolean;
  /** The restrooms around the user could not be read. */
  hasNearbyFailed: boolean;
  /** One request would cover too little of the viewport to be worth making. */
  isZoomedOut: boolean;
  retry: () => void;
}

/** Fetches as the user moves or pans, and subscribes to changes in both areas. */
export function useRestroomFetching(viewport: Area): RestroomFetching {
  const {status, fix} = useUserLocation();
  const nearbySnapshot = useAtomValue(nearbySnapshotAtom);

  const isZoomedOut = viewport.radiusMeters > MAX_VIEWPORT_RADIUS_METERS;
  const panThresholdMeters =
    Math.min(viewport.radiusMeters, FETCH_RADIUS_METERS) / 2;
  const userCenter = useSettledPosition(fix, REFETCH_DISTANCE_METERS);
  const mapCenter = useSettledPosition(
    isZoomedOut ? null : viewport.center,
    panThresholdMeters,
  );

  // While a first fix is awaited, the area in view may be far from the user.
  const nearbyCenter = status === 'locating' ? null : (userCenter ?? mapCenter);
  const isViewportServed =
    coversArea(nearbySnapshot, viewport) ||
    (nearbyCenter !== null &&
      getDistanceMeters(nearbyCenter, viewport.center) <=
        Math.max(REFETCH_DISTANCE_METERS, panThresholdMeters));
  const viewportCenter = isViewportServed ? null : mapCenter;

  const nearbyQuery = useNearbyQuery(nearbyCenter);
  const viewportQuery = useSnapshotQuery({
    purpose: 'viewport',
    snapshotAtom: viewportSnapshotAtom,
    center: viewportCenter,
  });

  useRestroomEvents(
    [nearbyCenter, viewportCenter]
      .filter(center => center !== null)
      .map(center => ({...center, radius: GO_NOW_RADIUS_METERS})),
  );

  return {
    isFetching: nearbyQuery.isFetching || viewportQuery.isFetching,
    hasFailed: nearbyQuery.hasFailed || viewportQuery.hasFailed,
    hasNearbyFailed: nearbyQuery.hasFailed,
    isZoomedOut,
    retry: () => {
      nearbyQuery.retry();
      viewportQuery.retry();
    },
  };
}
