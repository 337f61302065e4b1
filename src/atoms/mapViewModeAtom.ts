import {createPersistedAtom} from './createPersistedAtom';

export type MapViewMode = 'map' | 'list';

/** Remembered, because screen reader users work from the list. */
export const mapViewModeAtom = createPersistedAtom<MapViewMode>(
  'mapViewMode',
  'map',
);
