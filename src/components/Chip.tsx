import {View} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';

import {Icon, type IconSource} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconSource;
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
}: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="justify-center">
      <View
        className={mergeClasses(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1',
          isSelected ? 'border-text-primary bg-text-primary' : 'border-border',
        )}>
        {icon && (
          <Icon
            source={icon}
            size={16}
            color={isSelected ? 'background' : 'text-primary'}
          />
        )}
        <Text
          className={mergeClasses(
            'shrink font-medium text-label',
            isSelected && 'text-background',
          )}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
