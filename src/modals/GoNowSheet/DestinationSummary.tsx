import BadgeCheck from 'lucide-react-native/icons/badge-check';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {RestroomBadges, listRestroomBadges} from '@/components/RestroomBadges';
import {Text} from '@/components/Text';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {formatRestroomName} from '@/domain/restroomName';
import {formatLastVerified} from '@/domain/verification';
import {useNow} from '@/hooks/useNow';
import {useOpenStateLabel} from '@/hooks/useOpenStateLabel';
import {useTripLabels} from '@/hooks/useTripLabels';

interface DestinationSummaryProps {
  restroom: KnownRestroom;
  overline: string;
  onOpenDetail: () => void;
  onClose: () => void;
}

export function DestinationSummary({
  restroom,
  overline,
  onOpenDetail,
  onClose,
}: DestinationSummaryProps) {
  const now = useNow();
  const trip = useTripLabels(restroom);
  const openState = useOpenStateLabel(restroom);
  return (
    <View className="px-5">
      <View className="flex-row">
        <View className="flex-1 gap-0.5 pt-2">
          <Text className="font-semibold text-label text-primary">
            {overline}
          </Text>
          <Text
            role="heading"
            numberOfLines={3}
            className="font-bold text-headline">
            {formatRestroomName(restroom)}
          </Text>
        </View>
        <IconButton
          icon={X}
          label="Close"
          color="text-secondary"
          onPress={onClose}
          className="-mr-3"
        />
      </View>
      <View className="flex-row flex-wrap gap-x-3 pt-1">
        <Text className="text-text-secondary">
          <Text className="font-semibold">
            {trip?.distance} {trip?.direction.abbreviation}
          </Text>
          {trip?.estimate && ` · about ${trip.estimate.trip}`}
        </Text>
        {openState && (
          <Text
            className={`font-semibold ${openState.isOpen ? 'text-success' : 'text-danger'}`}>
            {openState.text}
          </Text>
        )}
      </View>
      <RestroomBadges
        badges={listRestroomBadges(restroom, now)}
        className="pt-3"
      />
      <View className="flex-row items-center gap-1.5">
        <Icon source={BadgeCheck} size={16} color="text-secondary" />
        <Text className="flex-1 text-label text-text-secondary">
          {formatLastVerified(restroom, now)}
        </Text>
        <Button label="Details" variant="link" onPress={onOpenDetail} />
      </View>
    </View>
  );
}
