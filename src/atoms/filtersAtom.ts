import {NO_FILTERS} from '@/domain/filters';

import {createPersistedAtom} from './createPersistedAtom';

export const filtersAtom = createPersistedAtom('filters', NO_FILTERS);
