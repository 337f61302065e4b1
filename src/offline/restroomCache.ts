import {atom} from 'jotai';

import type {Restroom, TrackSearchResult} from '@/api/generated';
import type {Store} from '@/atoms/Store';
import {createPersistedAtom} from '@/atoms/createPersistedAtom';

import type {RestroomSnapshot} from './RestroomSnapshot';

const MAX_UPDATE_COUNT = 100;

export interface SavedTrack extends TrackSearchResult {
  corridorMeters: number;
  fetchedAt: number;
}

interface RestroomUpdate extends RestroomSnapshot {
  restroomId: string;
}

/** The restrooms nearest to the user or, without a fix, to the last area viewed. */
export const nearbySnapshotAtom = createPersistedAtom<RestroomSnapshot | null>(
  'nearbyRestrooms',
  null,
);

/** Matches for the active filters that lie beyond the nearby snapshot. */
export const filteredSnapshotAtom = atom<RestroomSnapshot | null>(null);

/** The area that the user has panned to. It never replaces the nearby snapshot. */
export const viewportSnapshotAtom = atom<RestroomSnapshot | null>(null);

export const savedTrackAtom = createPersistedAtom<SavedTrack | null>(
  'savedTrack',
  null,
);

/** What single reads and writes have shown since the snapshots, oldest first. */
export const restroomUpdatesAtom = createPersistedAtom<RestroomUpdate[]>(
  'restroomUpdates',
  [],
);

function recordUpdate(
  store: Store,
  restroomId: string,
  restrooms: Restroom[],
): void {
  const update = {
    restroomId,
    fetchedAt: Date.now(),
    restrooms,
    coverage: null,
    removedIds: [restroomId],
  };
  store.set(restroomUpdatesAtom, updates =>
    [...updates.filter(other => other.restroomId !== restroomId), update].slice(
      -MAX_UPDATE_COUNT,
    ),
  );
}

/** Drops the fields of a detail response, which include one account's own data. */
function pickRestroomFields(restroom: Restroom): Restroom {
  return {
    id: restroom.id,
    source: restroom.source,
    name: restroom.name,
    type: restroom.type,
    lat: restroom.lat,
    lng: restroom.lng,
    fee: restroom.fee,
    wheelchair: restroom.wheelchair,
    changingTable: restroom.changingTable,
    accessRestriction: restroom.accessRestriction,
    hours: restroom.hours,
    accessNote: restroom.accessNote,
    openingSchedule: restroom.openingSchedule,
    status: restroom.status,
    createdBy: restroom.createdBy,
    createdAt: restroom.createdAt,
    lastVerifiedAt: restroom.lastVerifiedAt,
    lockedUntil: restroom.lockedUntil,
    ratingAvg: restroom.ratingAvg,
    ratingCount: restroom.ratingCount,
    highFiveCount: restroom.highFiveCount,
    goneReports: restroom.goneReports,
  };
}

export function upsertKnownRestroom(store: Store, restroom: Restroom): void {
  recordUpdate(store, restroom.id, [pickRestroomFields(restroom)]);
}

export function evictKnownRestroom(store: Store, restroomId: string): void {
  recordUpdate(store, restroomId, []);
  // A saved track outlives the bounded list of updates.
  store.set(
    savedTrackAtom,
    track =>
      track && {
        ...track,
        items: track.items.filter(({restroom}) => restroom.id !== restroomId),
      },
  );
}
