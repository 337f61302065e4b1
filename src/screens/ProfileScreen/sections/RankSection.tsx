import {View} from 'react-native';

import type {Me} from '@/api/generated';
import {RankBadge} from '@/components/RankBadge';
import {Text} from '@/components/Text';
import {formatCount, formatNumber} from '@/domain/plural';
import {getRankProgressPercent} from '@/domain/rankProgress';
import {useRanks} from '@/hooks/useRanks';

export function RankSection({me}: {me: Me}) {
  const rankCount = useRanks().data?.length;
  const {rank, nextRank, points} = me;
  const percent = getRankProgressPercent(me);
  return (
    <View className="gap-3 bg-hero px-5 pb-[60px] pt-1">
      <View className="flex-row items-center gap-4">
        <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-on-hero">
          <RankBadge rankId={rank.id} size={56} />
        </View>
        <View className="flex-1">
          <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            className="font-bold text-headline text-on-hero">
            {me.displayName ?? 'No name yet'}
          </Text>
          <Text className="text-prose text-on-hero">
            {rank.name}
            {rankCount !== undefined && ` · Rank ${rank.id} of ${rankCount}`}
          </Text>
        </View>
      </View>
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text className="font-bold text-section text-on-hero">
            {formatCount(points, 'point')}
          </Text>
          <Text className="font-medium text-label text-on-hero">
            {nextRank
              ? `${formatNumber(nextRank.minPoints - points)} to ${nextRank.name}`
              : 'Top rank reached'}
          </Text>
        </View>
        <View
          accessible
          role="progressbar"
          aria-label={`Progress to ${nextRank?.name ?? rank.name}`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="h-2.5 overflow-hidden rounded-full bg-hero-track">
          <View
            className="h-full rounded-full bg-on-hero"
            style={{width: `${percent}%`}}
          />
        </View>
      </View>
    </View>
  );
}
