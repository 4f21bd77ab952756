import { formatPhone } from '@orilla/contract/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CodeSheet from '../../components/auth/CodeSheet';
import FormCard from '../../components/auth/FormCard';
import SendCodeButton from '../../components/auth/SendCodeButton';
import PhoneField from '../../components/PhoneField';
import { usePhoneForm } from '../../hooks/auth/usePhoneForm';
import { usePhoneVerification } from '../../hooks/onboarding/usePhoneVerification';
import type { ScreenProps } from '../../navigation/types';
import OnboardingStep from './OnboardingStep';

export default function VerifyPhoneScreen({
  navigation,
  route,
}: ScreenProps<'VerifyPhone'>): ReactElement {
  const { details } = route.params;
  const { t } = useTranslation(['onboarding', 'auth']);
  const { delivery, submitPhone, verifyCode } = usePhoneVerification(() =>
    navigation.navigate('CreatePin', { details }),
  );
  const { fieldProps, submitForm } = usePhoneForm(
    submitPhone,
    details.residenceCountry,
  );

  return (
    <OnboardingStep
      step={2}
      title={t('phone.title')}
      message={t('phone.message')}
      error={delivery.error}
      footer={
        <SendCodeButton loading={delivery.isSending} onPress={submitForm} />
      }
    >
      <FormCard>
        <PhoneField
          {...fieldProps}
          suggestedCountries={[details.residenceCountry, details.homeCountry]}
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
