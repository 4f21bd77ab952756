import type { ReactElement } from 'react';

interface AmountInputProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export default function AmountInput({
  label,
  value,
  onChange,
}: AmountInputProps): ReactElement {
  return (
    <label className="grow">
      {label}
      <input
        type="number"
        min="0"
        step="any"
        required
        value={value}
        onChange={event => onChange(event.target.value)}
      />
    </label>
  );
}
