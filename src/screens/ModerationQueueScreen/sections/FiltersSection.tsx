import {ScrollView, View} from 'react-native';

import type {FlagTargetType} from '@/api/generated';
import {Chip} from '@/components/Chip';
import {useModerationQueue} from '@/hooks/useModerationQueue';

export interface QueueFilter {
  state: 'open' | 'hidden';
  targetType?: FlagTargetType;
}

interface FiltersSectionProps {
  filter: QueueFilter;
  onChange: (filter: QueueFilter) => void;
}

export function FiltersSection({filter, onChange}: FiltersSectionProps) {
  const {counts, totalCount} = useModerationQueue('open');
  const options: (QueueFilter & {label: string; count?: number})[] = [
    {label: 'All', state: 'open', count: totalCount},
    {
      label: 'Pins',
      state: 'open',
      targetType: 'restroom',
      count: counts?.restroom,
    },
    {label: 'Notes', state: 'open', targetType: 'note', count: counts?.note},
    {
      label: 'Stories',
      state: 'open',
      targetType: 'story',
      count: counts?.story,
    },
    {label: 'Hidden', state: 'hidden'},
  ];
  return (
    <View
      role="radiogroup"
      aria-label="Filter"
      className="border-b border-border">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-5 pb-1">
        {options.map(({label, count, state, targetType}) => (
          <Chip
            key={label}
            role="radio"
            label={count === undefined ? label : `${label} ${count}`}
            isSelected={
              state === filter.state && targetType === filter.targetType
            }
            onPress={() => onChange({state, targetType})}
          />
        ))}
      </ScrollView>
    </View>
  );
}
