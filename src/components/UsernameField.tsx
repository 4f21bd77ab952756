import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField from './TextField';

interface UsernameFieldProps {
  /** Set an error of type `server` on `username` to show its message. */
  control: Control<{ username: string }>;
  label: string;
  hint: string;
  onSubmit(): void;
}

export default function UsernameField({
  control,
  label,
  hint,
  onSubmit,
}: UsernameFieldProps): ReactElement {
  const { t } = useTranslation('getPaid');
  const { field, fieldState } = useController({ control, name: 'username' });
  const { error } = fieldState;

  return (
    <TextField
      ref={field.ref}
      icon="at"
      label={label}
      hint={hint}
      error={
        error?.type === 'server' ? error.message : error && t('username.format')
      }
      value={field.value}
      onChangeText={field.onChange}
      onSubmitEditing={onSubmit}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
