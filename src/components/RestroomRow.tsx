import Star from 'lucide-react-native/icons/star';
import {memo} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {PinArtwork} from '@/assets/pins/PinArtwork';
import type {KnownRestroom} from '@/domain/KnownRestroom';
import {selectPinName} from '@/domain/pinName';
import {formatRestroomName} from '@/domain/restroomName';
import {formatLastVerified} from '@/domain/verification';
import {useNow} from '@/hooks/useNow';
import {useOpenStateLabel} from '@/hooks/useOpenStateLabel';
import {useTripLabels} from '@/hooks/useTripLabels';
import {mergeClasses} from '@/theme/mergeClasses';

import {Icon} from './Icon';
import {
  RestroomBadges,
  listRestroomBadges,
  listStatusBadges,
} from './RestroomBadges';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** From here on, the name needs the whole width and the distance goes below it. */
const STACKED_FONT_SCALE = 1.4;

interface RestroomRowProps {
  restroom: KnownRestroom;
  onPress: (restroom: KnownRestroom) => void;
  /** Leaves out the rating, and every badge that is not a warning. */
  isCompact?: boolean;
  accessibilityHint?: string;
  className?: string;
}

function Rating({restroom}: {restroom: KnownRestroom}) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon source={Star} size={13} color="pin-portable" isFilled />
      <Text className="text-meta text-text-secondary">
        {restroom.ratingAvg.toFixed(1)} ({restroom.ratingCount})
      </Text>
    </View>
  );
}

export const RestroomRow = memo(function RestroomRow({
  restroom,
  onPress,
  isCompact = false,
  accessibilityHint,
  className,
}: RestroomRowProps) {
  const now = useNow();
  const openState = useOpenStateLabel(restroom);
  const trip = useTripLabels(restroom);

  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const name = formatRestroomName(restroom);
  const badges = listRestroomBadges(restroom, now);
  const isRated = restroom.ratingCount > 0;
  const summary =
    restroom.status === 'reportedGone'
      ? 'Skipped by Go Now'
      : (openState?.text ?? formatLastVerified(restroom, now));
  const labelParts = [
    name,
    trip?.accessibilityLabel,
    summary,
    isRated && `rated ${restroom.ratingAvg.toFixed(1)} out of 5`,
    ...badges.map(({label}) => label),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress(restroom)}
      className={mergeClasses(
        'flex-row gap-2',
        isCompact ? 'py-2.5' : 'py-3.5',
        className,
      )}>
      <View aria-hidden className="-ml-1">
        <PinArtwork name={selectPinName(restroom, now)} />
      </View>
      <View className="flex-1 gap-2">
        <View className={isStacked ? 'gap-1' : 'flex-row gap-3'}>
          <View className={isStacked ? undefined : 'flex-1'}>
            <Text numberOfLines={2} className="font-semibold">
              {name}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text
                className={mergeClasses(
                  'text-meta text-text-secondary',
                  openState && 'font-semibold text-danger',
                  openState?.isOpen && 'text-success',
                )}>
                {summary}
              </Text>
              {isRated && !isCompact && <Rating restroom={restroom} />}
            </View>
          </View>
          {trip && (
            <View className={isStacked ? 'items-start' : 'items-end'}>
              <Text className="font-semibold">
                {trip.distance} {trip.direction.abbreviation}
              </Text>
              {trip.estimate && (
                <Text className="text-meta text-text-secondary">
                  about {trip.estimate.duration}
                </Text>
              )}
            </View>
          )}
        </View>
        <RestroomBadges
          badges={isCompact ? listStatusBadges(restroom, now) : badges}
        />
      </View>
    </Touchable>
  );
});
