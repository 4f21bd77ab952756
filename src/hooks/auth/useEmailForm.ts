import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@orilla/contract/auth';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { TextFieldProps } from '../../components/TextField';

const formSchema = z.object({ email: emailSchema });

interface EmailForm {
  fieldProps: TextFieldProps;
  submitForm(): void;
}

/** The state of a form with one e-mail field. `onSubmit` receives the normalised address. */
export function useEmailForm(
  onSubmit: (email: string) => void,
  initialEmail = '',
): EmailForm {
  const { t } = useTranslation('auth');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const submitForm = handleSubmit(({ email }) => onSubmit(email));

  return {
    submitForm,
    fieldProps: {
      ref: field.ref,
      label: t('signIn.email'),
      placeholder: t('signIn.emailPlaceholder'),
      error: fieldState.error && t('signIn.emailInvalid'),
      icon: 'email-outline',
      value: field.value,
      onChangeText: field.onChange,
      onSubmitEditing: submitForm,
      keyboardType: 'email-address',
      autoComplete: 'email',
      autoCapitalize: 'none',
      autoCorrect: false,
      returnKeyType: 'send',
    },
  };
}
