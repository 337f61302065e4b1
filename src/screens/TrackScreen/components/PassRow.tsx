import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';

import {PinArtwork} from '@/assets/pins/PinArtwork';
import {Icon} from '@/components/Icon';
import {
  RestroomBadges,
  listRestroomBadges,
  listStatusBadges,
} from '@/components/RestroomBadges';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {formatDistance, formatTrackDistance} from '@/domain/distance';
import {selectPinName} from '@/domain/pinName';
import {formatRestroomName} from '@/domain/restroomName';
import type {TrackPass} from '@/domain/trackGap';
import {useDistanceUnits} from '@/hooks/useDistanceUnits';
import {useNow} from '@/hooks/useNow';
import {useOpenStateLabel} from '@/hooks/useOpenStateLabel';

import {useDistanceColumnWidth} from '../hooks/useDistanceColumnWidth';
import {TimelineRail} from './TimelineRail';

const FEE_SUFFIXES = {free: ' · Free', paid: ' · Paid', unknown: ''};

interface PassRowProps {
  pass: TrackPass;
  isFirst: boolean;
  isLast: boolean;
  onPress: (restroomId: string) => void;
}

export function PassRow({pass, isFirst, isLast, onPress}: PassRowProps) {
  const {restroom} = pass;
  const units = useDistanceUnits();
  const now = useNow();
  const openState = useOpenStateLabel(restroom);
  const columnWidth = useDistanceColumnWidth();

  const name = formatRestroomName(restroom);
  const distanceAlong = formatTrackDistance(pass.distanceAlongMeters, units);
  const offset = `${formatDistance(pass.offsetMeters, units)} off route`;
  const closedText = openState?.isOpen === false && openState.text;
  const labelParts = [
    name,
    `at ${distanceAlong}`,
    offset,
    closedText,
    ...listRestroomBadges(restroom, now).map(({label}) => label),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(restroom.id)}
      className="min-h-14 flex-row items-center px-5">
      <Text className="font-semibold text-label" style={{width: columnWidth}}>
        {distanceAlong}
      </Text>
      <TimelineRail isFirst={isFirst} isLast={isLast}>
        <PinArtwork name={selectPinName(restroom, now)} size={34} />
      </TimelineRail>
      <View className="flex-1 py-2 pl-1.5 pr-2">
        <Text numberOfLines={2} className="font-semibold">
          {name}
        </Text>
        <Text className="text-meta text-text-secondary">
          {offset}
          {FEE_SUFFIXES[restroom.fee]}
        </Text>
        {closedText && (
          <Text className="font-semibold text-meta text-danger">
            {closedText}
          </Text>
        )}
        <RestroomBadges
          badges={listStatusBadges(restroom, now)}
          className="pt-1"
        />
      </View>
      <Icon source={ChevronRight} size={18} color="text-secondary" />
    </Touchable>
  );
}
