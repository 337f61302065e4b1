import {useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {FormTextField} from '@/components/form/FormTextField';
import {TEXT_RULES} from '@/domain/textRules';

import type {RestroomFormValues} from '../restroomFormValues';

const HOURS_PRESETS = [
  '24 hours',
  'Sunrise to sunset',
  '6am-10pm',
  'Mon-Fri 9am-5pm',
];

export function HoursSection() {
  const {control, setValue} = useFormContext<RestroomFormValues>();
  const hours = useWatch({control, name: 'hours'});
  return (
    <View className="gap-1">
      <FormTextField
        control={control}
        name="hours"
        rule={TEXT_RULES.hours}
        label="Hours (optional)"
        placeholder="Type them, or pick below"
        autoCorrect={false}
        returnKeyType="done"
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        {HOURS_PRESETS.map(preset => (
          <Chip
            key={preset}
            role="radio"
            label={preset}
            isSelected={hours === preset}
            onPress={() =>
              setValue('hours', hours === preset ? '' : preset, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </View>
    </View>
  );
}
