import {View} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';

import {Icon, type IconSource} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  icon?: IconSource;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses(
        'flex-row rounded-banner bg-surface-muted',
        className,
      )}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            className="flex-1 p-1">
            <View
              className={mergeClasses(
                'grow flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-control border-[1.5px] px-1',
                isSelected ? 'border-primary bg-surface' : 'border-transparent',
              )}>
              {segment.icon && (
                <Icon
                  source={segment.icon}
                  size={18}
                  color={isSelected ? 'primary' : 'text-secondary'}
                />
              )}
              <Text
                className={mergeClasses(
                  'text-prose',
                  isSelected
                    ? 'font-semibold text-primary'
                    : 'font-medium text-text-secondary',
                )}>
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
