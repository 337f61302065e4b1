import {View} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';
import {TONES, type Tone} from '@/theme/tones';

import {Icon, type IconSource} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface RadioCardContent {
  title: string;
  description?: string;
  icon?: IconSource;
  tone?: Tone;
}

interface RadioCardProps extends RadioCardContent {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioCard({
  title,
  description,
  icon,
  tone = 'primary',
  isSelected,
  onPress,
}: RadioCardProps) {
  return (
    <Touchable
      role="radio"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'flex-row items-center gap-3 rounded-tile border-[1.5px] px-4 py-3',
        isSelected ? 'border-primary bg-primary-subtle' : 'border-border',
      )}>
      {icon && (
        <View
          className={mergeClasses(
            'h-10 w-10 items-center justify-center rounded-full',
            isSelected ? 'bg-primary' : TONES[tone].backgroundClass,
          )}>
          <Icon
            source={icon}
            color={isSelected ? 'on-primary' : TONES[tone].iconColor}
          />
        </View>
      )}
      <View className="flex-1">
        <Text
          className={mergeClasses(
            'font-semibold',
            isSelected && 'text-primary',
          )}>
          {title}
        </Text>
        {description && (
          <Text className="text-label text-text-secondary">{description}</Text>
        )}
      </View>
      <View
        className={mergeClasses(
          'h-[22px] w-[22px] rounded-full',
          isSelected
            ? 'border-[7px] border-primary bg-surface'
            : 'border-2 border-border-strong',
        )}
      />
    </Touchable>
  );
}
