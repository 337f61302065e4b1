import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {PinArtwork} from '@/assets/pins/PinArtwork';
import {useTheme} from '@/theme/useTheme';

const LINE_STYLE = {
  fill: 'none',
  strokeWidth: 5,
  strokeLinecap: 'round',
} as const;

export function TrackIllustration() {
  const {colors} = useTheme();
  return (
    <View>
      <Svg width={260} height={132}>
        <Rect
          width={260}
          height={132}
          rx={20}
          fill={colors['primary-subtle']}
        />
        <Path
          d="M30 98C62 98 56 40 92 40"
          stroke={colors.primary}
          {...LINE_STYLE}
        />
        <Path
          d="M92 40C136 40 128 94 174 94"
          stroke={colors.warning}
          strokeDasharray="4 10"
          {...LINE_STYLE}
        />
        <Path
          d="M174 94C208 94 204 38 230 38"
          stroke={colors.primary}
          {...LINE_STYLE}
        />
        <Circle
          cx={30}
          cy={98}
          r={7}
          fill={colors['on-pin']}
          stroke={colors.primary}
          strokeWidth={4}
        />
        <Circle cx={230} cy={38} r={9} fill={colors['text-primary']} />
      </Svg>
      <View className="absolute left-[72px] top-5">
        <PinArtwork name="permanent" />
      </View>
      <View className="absolute left-[154px] top-[74px]">
        <PinArtwork name="portable" />
      </View>
    </View>
  );
}
