import {useSetAtom} from 'jotai';

import {filtersAtom} from '@/atoms/filtersAtom';
import {NO_FILTERS} from '@/domain/filters';

import {StateMessage} from './StateMessage';

export function NoFilterMatchMessage() {
  const setFilters = useSetAtom(filtersAtom);
  return (
    <StateMessage
      title="Nothing matches your filters"
      description="Many restrooms don’t list these details yet, so one may still suit you."
      action={{label: 'Clear filters', onPress: () => setFilters(NO_FILTERS)}}
      className="py-8"
    />
  );
}
