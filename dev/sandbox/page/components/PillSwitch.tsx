import { useId, type ReactElement } from 'react';

interface PillSwitchProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export default function PillSwitch<Value>({
  label,
  options,
  value,
  onChange,
}: PillSwitchProps<Value>): ReactElement {
  const groupName = useId();
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="pill-switch">
        {options.map(option => (
          <label key={option.label}>
            <input
              type="radio"
              name={groupName}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            {option.label}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
