import Hand from 'lucide-react-native/icons/hand';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {RankBadge} from '@/components/RankBadge';
import {SectionBand} from '@/components/SectionBand';
import {Text} from '@/components/Text';
import {formatNumber} from '@/domain/plural';
import {useMe} from '@/hooks/useMe';
import {useRequireContributor} from '@/hooks/useRequireContributor';
import {useSendAction} from '@/hooks/useSendAction';

import type {SectionProps} from '../SectionProps';
import {OwnerActions} from '../components/OwnerActions';

export function ContributorSection({
  restroom,
  detail,
  viewer,
  isOwner,
}: SectionProps) {
  const me = useMe().data;
  const requireContributor = useRequireContributor();
  const sendAction = useSendAction();
  if (restroom.createdBy === null) {
    return null;
  }

  const contributor = isOwner ? me : detail?.contributor;
  const highFiveLabel = viewer.hasHighFived ? 'High-fived' : 'High-five';
  const giveHighFive = () => {
    if (!viewer.hasHighFived) {
      sendAction({kind: 'giveHighFive', payload: {restroomId: restroom.id}});
    }
  };

  return (
    <>
      <SectionBand />
      <View className="gap-3 px-5 py-4">
        <View className="flex-row flex-wrap items-center gap-3">
          {contributor && <RankBadge rankId={contributor.rank.id} size={44} />}
          <View accessible className="min-w-20 flex-1">
            <Text className="text-caption text-text-secondary">Added by</Text>
            <Text className="font-bold">
              {contributor?.displayName ?? 'A contributor'}
            </Text>
            {contributor && (
              <Text className="text-meta text-text-secondary">
                {contributor.rank.name}
              </Text>
            )}
          </View>
          <Button
            label={`${highFiveLabel} · ${formatNumber(restroom.highFiveCount)}`}
            icon={Hand}
            size="compact"
            variant={viewer.hasHighFived ? 'primary' : 'subtle'}
            isDisabled={isOwner}
            onPress={() => requireContributor(giveHighFive)}
          />
        </View>
        {isOwner && <OwnerActions restroomId={restroom.id} />}
      </View>
    </>
  );
}
