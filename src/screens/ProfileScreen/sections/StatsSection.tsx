import {View} from 'react-native';

import type {Me} from '@/api/generated';
import {Text} from '@/components/Text';
import {formatNumber} from '@/domain/plural';
import {mergeClasses} from '@/theme/mergeClasses';

import {HeroCard} from '../components/HeroCard';

export function StatsSection({counts}: {counts: Me['counts']}) {
  const stats = [
    {label: 'Pins', count: counts.restrooms},
    {label: 'Ratings', count: counts.ratings},
    {label: 'Verifications', count: counts.verifications},
  ];
  return (
    <HeroCard className="flex-row flex-wrap gap-y-3 py-3.5">
      {stats.map(({label, count}, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          className={mergeClasses(
            'min-w-[33%] grow items-center px-1',
            index > 0 && 'border-l border-border',
          )}>
          <Text className="font-bold text-headline">{formatNumber(count)}</Text>
          <Text className="text-label text-text-secondary">{label}</Text>
        </View>
      ))}
    </HeroCard>
  );
}
