import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useIsNarrowLayout} from '@/hooks/useIsNarrowLayout';
import {mergeClasses} from '@/theme/mergeClasses';

import type {RestroomFormValues} from '../restroomFormValues';

type OptionFieldName =
  'type' | 'fee' | 'wheelchair' | 'changingTable' | 'accessRestriction';

export interface Option<Value> {
  value: Value;
  label: string;
  artwork?: ReactNode;
}

interface OptionFieldProps<Name extends OptionFieldName> {
  name: Name;
  label: string;
  hint?: string;
  options: Option<RestroomFormValues[Name]>[];
}

export function OptionField<Name extends OptionFieldName>({
  name,
  label,
  hint,
  options,
}: OptionFieldProps<Name>) {
  const {field} = useController<RestroomFormValues, OptionFieldName>({name});
  const hasTwoColumns = useIsNarrowLayout() || options.length % 2 === 0;
  return (
    <View className="gap-2">
      <Text className="font-semibold text-label">{label}</Text>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-2">
        {options.map(option => {
          const isSelected = option.value === field.value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={`${label}: ${option.label}`}
              aria-checked={isSelected}
              onPress={() => field.onChange(option.value)}
              className={mergeClasses(
                'grow flex-row flex-wrap content-center items-center justify-center gap-x-1 rounded-tile border-[1.5px] px-1 py-2',
                hasTwoColumns ? 'basis-2/5' : 'basis-1/4',
                isSelected
                  ? 'border-primary bg-primary-subtle'
                  : 'border-border',
              )}>
              {option.artwork}
              {isSelected && !option.artwork && (
                <Icon source={Check} size={16} color="primary" />
              )}
              <Text
                className={mergeClasses(
                  'text-center font-medium text-prose',
                  isSelected && 'font-semibold text-primary',
                )}>
                {option.label}
              </Text>
              {isSelected && option.artwork && (
                <Icon source={Check} size={16} color="primary" />
              )}
            </Touchable>
          );
        })}
      </View>
      {hint && <Text className="text-meta text-text-secondary">{hint}</Text>}
    </View>
  );
}
