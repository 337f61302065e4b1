interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SwitchField({label, value, onChange}: FieldProps<boolean>) {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectFieldProps<Value extends string> extends FieldProps<Value> {
  optionLabels: Record<Value, string>;
}

export function SelectField<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: SelectFieldProps<Value>) {
  return (
    <label className="field">
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
