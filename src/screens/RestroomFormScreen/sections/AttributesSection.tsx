import {
  ATTRIBUTE_VALUE_LABELS,
  WHEELCHAIR_EXPLANATION,
} from '@/domain/attributes';

import {type Option, OptionField} from '../components/OptionField';

function createOptions<Value extends keyof typeof ATTRIBUTE_VALUE_LABELS>(
  ...values: Value[]
): Option<Value>[] {
  return values.map(value => ({value, label: ATTRIBUTE_VALUE_LABELS[value]}));
}

const FEE_OPTIONS = createOptions('free', 'paid', 'unknown');
const AVAILABILITY_OPTIONS = createOptions('yes', 'no', 'unknown');

export function AttributesSection() {
  return (
    <>
      <OptionField name="fee" label="Fee" options={FEE_OPTIONS} />
      <OptionField
        name="wheelchair"
        label="Wheelchair access"
        hint={WHEELCHAIR_EXPLANATION}
        options={AVAILABILITY_OPTIONS}
      />
      <OptionField
        name="changingTable"
        label="Changing table"
        options={AVAILABILITY_OPTIONS}
      />
    </>
  );
}
