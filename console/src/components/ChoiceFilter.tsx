import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';
import { formatEnumValue } from '../format';

interface ChoiceFilterProps<Value extends string> {
  source: string;
  label?: string;
  values: readonly Value[];
  getLabel?(value: Value): string;
}

export default function ChoiceFilter<Value extends string>({
  values,
  getLabel = formatEnumValue,
  ...inputProps
}: ChoiceFilterProps<Value>): ReactElement {
  return (
    <SelectInput
      {...inputProps}
      choices={values.map(id => ({ id, name: getLabel(id) }))}
      translateChoice={false}
      emptyText="All"
      helperText={false}
      fullWidth={false}
      sx={{ m: 0 }}
    />
  );
}
