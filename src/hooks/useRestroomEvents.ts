import {useEffect} from 'react';

import type {Area} from '@/api/generated';

import {useAppDependencies} from './useAppDependencies';

/** Subscribes to changes in at most two `areas`. The socket has one subscription, so only the map calls this. */
export function useRestroomEvents(areas: Area[]): void {
  const {eventsClient} = useAppDependencies();
  // Compared by value, so that callers need not memoize the array.
  const areasJson = JSON.stringify(
    areas.map(({lat, lng, radius}) => ({lat, lng, radius})),
  );

  useEffect(
    () => eventsClient.setAreas(JSON.parse(areasJson) as Area[]),
    [eventsClient, areasJson],
  );
}
