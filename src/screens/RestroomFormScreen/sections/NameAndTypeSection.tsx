import {useFormContext} from 'react-hook-form';

import {PinArtwork} from '@/assets/pins/PinArtwork';
import {FormTextField} from '@/components/form/FormTextField';
import {TEXT_RULES} from '@/domain/textRules';

import {OptionField} from '../components/OptionField';
import type {RestroomFormValues} from '../restroomFormValues';

export function NameAndTypeSection() {
  const {control} = useFormContext<RestroomFormValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rule={TEXT_RULES.restroomName}
        label="Name (optional)"
        placeholder="The park, station or shop"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <OptionField
        name="type"
        label="Type"
        options={[
          {
            value: 'permanent',
            label: 'Permanent',
            artwork: <PinArtwork name="permanent" size={34} />,
          },
          {
            value: 'portable',
            label: 'Portable',
            artwork: <PinArtwork name="portable" size={34} />,
          },
        ]}
      />
    </>
  );
}
