import type {ComponentType} from 'react';
import {View} from 'react-native';
import type {SvgProps} from 'react-native-svg';

import type {ColorToken} from '@/theme/colors';
import {useTheme} from '@/theme/useTheme';

/** A Lucide icon, or an SVG file drawn in `currentColor`. */
export type IconSource = ComponentType<SvgProps>;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

export function Icon({
  source: Source,
  size = 20,
  color = 'text-primary',
  isFilled = false,
}: IconProps) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Source
        width={size}
        height={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
