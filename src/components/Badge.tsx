import {View} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';
import {TONES, type Tone} from '@/theme/tones';

import {Icon, type IconSource} from './Icon';
import {Text} from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Badge({label, tone = 'neutral', icon}: BadgeProps) {
  const {backgroundClass, textClass, iconColor} = TONES[tone];
  return (
    <View
      className={mergeClasses(
        'min-h-6 shrink flex-row items-center gap-1 rounded-badge px-2 py-1',
        backgroundClass,
      )}>
      {icon && <Icon source={icon} size={14} color={iconColor} />}
      <Text
        className={mergeClasses(
          'shrink font-semibold text-caption',
          textClass,
        )}>
        {label}
      </Text>
    </View>
  );
}
