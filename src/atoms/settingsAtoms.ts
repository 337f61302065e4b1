import type {TravelMode} from '@/domain/travelTime';
import type {DistanceUnits} from '@/services/LocaleService';

import {createPersistedAtom} from './createPersistedAtom';

/** Null follows the locale. Read it through `useDistanceUnits`. */
export const unitsOverrideAtom = createPersistedAtom<DistanceUnits | null>(
  'units',
  null,
);

export const travelModeAtom = createPersistedAtom<TravelMode>(
  'travelMode',
  'walk',
);
