import {useFormContext} from 'react-hook-form';

import {FormTextField} from '@/components/form/FormTextField';
import {TEXT_RULES} from '@/domain/textRules';

import {OptionField} from '../components/OptionField';
import type {RestroomFormValues} from '../restroomFormValues';

export function AccessSection() {
  const {control} = useFormContext<RestroomFormValues>();
  return (
    <>
      <OptionField
        name="accessRestriction"
        label="Who can use it"
        options={[
          {value: 'none', label: 'Anyone'},
          {value: 'customers', label: 'Customers only'},
          {value: 'key', label: 'Key needed'},
          {value: 'unknown', label: 'Unknown'},
        ]}
      />
      <FormTextField
        control={control}
        name="accessNote"
        rule={TEXT_RULES.accessNote}
        label="Access note (optional)"
        placeholder="Which door, which floor, who has the key"
        hasCounter
        multiline
      />
    </>
  );
}
