import {View} from 'react-native';

import {RankBadge} from '@/components/RankBadge';
import {Text} from '@/components/Text';
import {formatCount, formatNumber} from '@/domain/plural';
import {useRanks} from '@/hooks/useRanks';
import {mergeClasses} from '@/theme/mergeClasses';

export function RankPathSection({currentRankId}: {currentRankId: number}) {
  const ranks = useRanks().data ?? [];
  return (
    <View className="flex-row">
      {ranks.map(({id, name, minPoints}, index) => {
        const isCurrent = id === currentRankId;
        const isReached = id <= currentRankId;
        return (
          <View
            key={id}
            accessible
            role="group"
            aria-label={`${name}, ${formatCount(minPoints, 'point')}${isReached ? ', reached' : ''}`}
            className="flex-1 items-center gap-1">
            {index > 0 && (
              <View
                className={mergeClasses(
                  'absolute -left-1.5 top-6 h-[3px] w-3 rounded-full',
                  isReached ? 'bg-primary' : 'bg-border',
                )}
              />
            )}
            <View
              className={mergeClasses(
                'h-[52px] w-[52px] items-center justify-center rounded-full border-2',
                isCurrent ? 'border-primary' : 'border-transparent',
                !isReached && 'opacity-40',
              )}>
              <RankBadge rankId={id} size={40} />
            </View>
            <Text
              maxFontSizeMultiplier={1.1}
              className={mergeClasses(
                'text-center text-caption',
                isCurrent ? 'font-bold' : 'text-text-secondary',
              )}>
              {name.replace(' ', '\n')}
            </Text>
            <Text
              maxFontSizeMultiplier={1.1}
              className={mergeClasses(
                'font-semibold text-caption',
                isCurrent ? 'text-primary' : 'text-text-secondary',
              )}>
              {formatNumber(minPoints)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
