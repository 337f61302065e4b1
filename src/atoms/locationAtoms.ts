import {atom} from 'jotai';

import type {LocationFailure, LocationFix} from '@/services/LocationService';
import type {MapCamera} from '@/services/MapView';

import {createPersistedAtom} from './createPersistedAtom';

export type UserLocation =
  | {status: 'located'; fix: LocationFix}
  | {status: 'locating' | LocationFailure; fix: null};

export const userLocationAtom = atom<UserLocation>({
  status: 'locating',
  fix: null,
});

/** Lost signal keeps the last fix, which Go Now marks once it is old. */
export const reportLocationFailureAtom = atom(
  null,
  (get, set, failure: LocationFailure) => {
    if (failure !== 'unavailable' || get(userLocationAtom).fix === null) {
      set(userLocationAtom, {status: failure, fix: null});
    }
  },
);

/** Incremented to restart the location watch. */
export const locationAttemptAtom = atom(0);

export const retryLocationAtom = atom(null, (_get, set) => {
  set(userLocationAtom, {status: 'locating', fix: null});
  set(locationAttemptAtom, attempt => attempt + 1);
});

/** Where the map opens until there is a fix. */
export const lastCameraAtom = createPersistedAtom<MapCamera | null>(
  'lastCamera',
  null,
);
