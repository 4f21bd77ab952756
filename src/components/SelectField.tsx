import { useState, type ReactElement } from 'react';
import PickerField, { type PickerFieldProps } from './PickerField';
import SelectSheet, { type SelectOption } from './SelectSheet';

interface SelectFieldProps<Value> extends Omit<
  PickerFieldProps,
  'valueLabel' | 'onPress'
> {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export default function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
