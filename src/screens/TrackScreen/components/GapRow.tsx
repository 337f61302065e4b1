import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {formatTrackDistance} from '@/domain/distance';
import {type TrackRange, formatGapLength} from '@/domain/trackGap';
import {useDistanceUnits} from '@/hooks/useDistanceUnits';
import {useTheme} from '@/theme/useTheme';

import {useDistanceColumnWidth} from '../hooks/useDistanceColumnWidth';

interface GapRowProps {
  gap: TrackRange;
  trackLengthMeters: number;
}

export function GapRow({gap, trackLengthMeters}: GapRowProps) {
  const {colors} = useTheme();
  const units = useDistanceUnits();
  const columnWidth = useDistanceColumnWidth();

  const start =
    gap.startMeters === 0
      ? 'the start'
      : formatTrackDistance(gap.startMeters, units);
  const end =
    gap.endMeters === trackLengthMeters
      ? 'the finish'
      : formatTrackDistance(gap.endMeters, units);

  return (
    <View
      accessible
      className="mx-5 flex-row items-center rounded-banner bg-warning-subtle">
      <View className="items-center" style={{width: columnWidth}}>
        <Icon source={TriangleAlert} color="warning" />
      </View>
      <View aria-hidden className="w-10 self-stretch">
        <View className="absolute inset-0">
          <Svg width="100%" height="100%">
            <Line
              x1="50%"
              x2="50%"
              y1="3"
              y2="100%"
              stroke={colors.warning}
              strokeWidth={3}
              strokeDasharray="5 5"
            />
          </Svg>
        </View>
      </View>
      <View className="flex-1 py-2.5 pl-1.5 pr-3">
        <Text className="font-semibold text-prose text-warning">
          Longest gap: {formatGapLength(gap, units)}
        </Text>
        <Text className="text-meta text-warning">
          No restroom from {start} to {end}
        </Text>
      </View>
    </View>
  );
}
