import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {filtersAtom} from '@/atoms/filtersAtom';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {matchesFilters} from '@/domain/filters';
import {
  type TrackPass,
  type TrackRange,
  findLongestGap,
} from '@/domain/trackGap';
import {knownRestroomsByIdAtom} from '@/offline/knownRestroomsAtom';
import type {SavedTrack} from '@/offline/restroomCache';

export interface TrackPasses {
  passes: TrackPass[];
  /** Each restroom once, however often the track passes it. */
  restrooms: KnownRestroom[];
  longestGap: TrackRange;
}

/** Applies the filters, and whatever the phone has learned since the search. */
export function useTrackPasses(track: SavedTrack): TrackPasses {
  const restroomsById = useAtomValue(knownRestroomsByIdAtom);
  const filters = useAtomValue(filtersAtom);

  return useMemo(() => {
    const passes = track.items.flatMap(item => {
      const restroom = restroomsById.get(item.restroom.id);
      return restroom && matchesFilters(restroom, filters)
        ? {...item, restroom}
        : [];
    });
    return {
      passes,
      restrooms: [...new Set(passes.map(({restroom}) => restroom))],
      longestGap: findLongestGap(passes, track.lengthMeters),
    };
  }, [track, restroomsById, filters]);
}
