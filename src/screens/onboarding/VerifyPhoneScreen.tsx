import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhone, normalizePhone } from '@orilla/contract/phone';
import { phoneInputSchema } from '@orilla/contract/profile';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import CodeSheet from '../../components/auth/CodeSheet';
import FormCard from '../../components/auth/FormCard';
import Button from '../../components/Button';
import PhoneField from '../../components/PhoneField';
import { usePhoneVerification } from '../../hooks/onboarding/usePhoneVerification';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import OnboardingStep from './OnboardingStep';

const formSchema = z
  .object({ country: z.string(), phone: z.string() })
  .transform(({ country, phone }) => ({
    phone: normalizePhone(phone, country),
  }))
  .pipe(z.object({ phone: phoneInputSchema }));

export default function VerifyPhoneScreen({
  navigation,
  route,
}: ScreenProps<'VerifyPhone'>): ReactElement {
  const { details } = route.params;
  const { t } = useTranslation(['onboarding', 'auth', 'errors']);
  const isOnline = useIsOnline();
  const { delivery, submitPhone, verifyCode } = usePhoneVerification(() =>
    navigation.navigate('CreatePin', { details }),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { country: details.residenceCountry, phone: '' },
  });
  const country = useController({ control, name: 'country' });
  const phone = useController({ control, name: 'phone' });
  const submitForm = handleSubmit(values => submitPhone(values.phone));

  return (
    <OnboardingStep
      step={2}
      title={t('phone.title')}
      message={t('phone.message')}
      error={delivery.error}
      footer={
        <Button
          label={t('auth:code.send')}
          loading={delivery.isSending}
          disabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <FormCard>
        <PhoneField
          ref={phone.field.ref}
          label={t('phone.number')}
          error={phone.fieldState.error && t('errors:codes.phone_invalid')}
          value={phone.field.value}
          onChangeText={phone.field.onChange}
          onSubmitEditing={submitForm}
          country={country.field.value}
          suggestedCountries={[details.residenceCountry, details.homeCountry]}
          onChangeCountry={country.field.onChange}
        />
      </FormCard>
      <CodeSheet
        delivery={delivery}
        title={t('auth:code.smsTitle')}
        getMessage={e164 =>
          t('auth:code.sentTo', { recipient: formatPhone(e164) })
        }
        onVerify={verifyCode}
      />
    </OnboardingStep>
  );
}
