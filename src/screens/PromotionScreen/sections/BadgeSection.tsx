import {View, useWindowDimensions} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import Svg, {Circle, Rect} from 'react-native-svg';

import {RankBadge} from '@/components/RankBadge';
import type {ColorToken} from '@/theme/colors';
import {useTheme} from '@/theme/useTheme';

const MAX_SIZE = 350;
const MAX_WINDOW_HEIGHT_SHARE = 0.38;

/** In a 100 × 100 box: x, y, rotation in degrees, and colour. */
const CONFETTI: [number, number, number, ColorToken][] = [
  [21, 9, 60, 'warning'],
  [58, 6, -12, 'primary'],
  [81, 14, -40, 'success'],
  [94, 30, 55, 'primary'],
  [96, 62, -75, 'warning'],
  [86, 86, 20, 'primary'],
  [13, 84, 40, 'warning'],
  [3, 56, 80, 'success'],
  [9, 24, -60, 'primary'],
];

export function BadgeSection({rankId}: {rankId: number}) {
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const size = Math.min(MAX_SIZE, width - 40, height * MAX_WINDOW_HEIGHT_SHARE);
  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={40} fill={colors.primary} opacity={0.07} />
        <Circle cx={50} cy={50} r={31} fill={colors['primary-subtle']} />
        {CONFETTI.map(([x, y, rotation, color]) => (
          <Rect
            key={`${x},${y}`}
            width={1.9}
            height={4}
            rx={0.6}
            fill={colors[color]}
            transform={`translate(${x} ${y}) rotate(${rotation})`}
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Animated.View entering={ZoomIn.duration(500)}>
          <RankBadge rankId={rankId} size={size * 0.52} />
        </Animated.View>
      </View>
    </View>
  );
}
