import { zodResolver } from '@hookform/resolvers/zod';
import { normalizePhone } from '@orilla/contract/phone';
import { phoneInputSchema } from '@orilla/contract/profile';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { PhoneFieldProps } from '../../components/PhoneField';

const formSchema = z
  .object({ country: z.string(), phone: z.string() })
  .transform(({ country, phone }) => ({
    phone: normalizePhone(phone, country),
  }))
  .pipe(z.object({ phone: phoneInputSchema }));

interface PhoneForm {
  fieldProps: PhoneFieldProps;
  submitForm(): void;
}

/** The state of a form with one `PhoneField`. `onSubmit` receives the number in E.164 format. */
export function usePhoneForm(
  onSubmit: (phone: string) => void,
  initialCountry: string,
): PhoneForm {
  const { t } = useTranslation(['onboarding', 'errors']);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { country: initialCountry, phone: '' },
  });
  const country = useController({ control, name: 'country' });
  const phone = useController({ control, name: 'phone' });
  const submitForm = handleSubmit(values => onSubmit(values.phone));

  return {
    submitForm,
    fieldProps: {
      ref: phone.field.ref,
      label: t('phone.number'),
      error: phone.fieldState.error && t('errors:codes.phone_invalid'),
      value: phone.field.value,
      onChangeText: phone.field.onChange,
      onSubmitEditing: submitForm,
      country: country.field.value,
      onChangeCountry: country.field.onChange,
    },
  };
}
