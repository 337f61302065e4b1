import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import {type TextRule, validateText} from '@/domain/textRules';

import {TextField, type TextFieldProps} from '../TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  rule: TextRule;
  hasCounter?: boolean;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rule,
  hasCounter = false,
  ...textFieldProps
}: FormTextFieldProps<Values>) {
  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate: text => validateText(text, rule)},
  });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      characterLimit={
        hasCounter || fieldState.invalid ? rule.maxLength : undefined
      }
      {...textFieldProps}
    />
  );
}
