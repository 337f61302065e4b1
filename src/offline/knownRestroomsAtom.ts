import {atom} from 'jotai';

import {pendingActionsAtom} from './actionAtoms';
import {mergeRestrooms} from './mergeRestrooms';
import {
  filteredSnapshotAtom,
  nearbySnapshotAtom,
  restroomUpdatesAtom,
  savedTrackAtom,
  viewportSnapshotAtom,
} from './restroomCache';

/** Every restroom that the phone can show without a request. */
export const knownRestroomsAtom = atom(get => {
  const track = get(savedTrackAtom);
  const snapshots = [
    track && {
      fetchedAt: track.fetchedAt,
      restrooms: track.items.map(({restroom}) => restroom),
      coverage: null,
    },
    get(viewportSnapshotAtom),
    get(filteredSnapshotAtom),
    get(nearbySnapshotAtom),
    ...get(restroomUpdatesAtom),
  ];
  return mergeRestrooms(
    snapshots.filter(snapshot => snapshot !== null),
    get(pendingActionsAtom),
  );
});

export const knownRestroomsByIdAtom = atom(
  get =>
    new Map(get(knownRestroomsAtom).map(restroom => [restroom.id, restroom])),
);
