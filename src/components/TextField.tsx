import { useState, type ReactElement, type ReactNode } from 'react';
import Field, { type FieldLabels } from './Field';
import type { IconName } from './Icon';
import Input, { type InputProps } from './Input';
import InputFrame from './InputFrame';

export interface TextFieldProps extends InputProps, FieldLabels {
  icon?: IconName;
  left?: ReactNode;
  right?: ReactNode;
}

export default function TextField({
  label,
  hint,
  error,
  icon,
  left,
  right,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <InputFrame icon={icon} focused={isFocused} invalid={!!error}>
        {left}
        <Input
          aria-label={label}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {right}
      </InputFrame>
    </Field>
  );
}
