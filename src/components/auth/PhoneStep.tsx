import { countrySchema } from '@orilla/contract/countries';
import { formatPhone } from '@orilla/contract/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountry } from 'react-native-localize';
import { usePhoneForm } from '../../hooks/auth/usePhoneForm';
import PhoneField from '../PhoneField';
import CodeSheet, { type CodeVerification } from './CodeSheet';
import FormCard from './FormCard';
import FormStep, { type StepHeader } from './FormStep';
import SendCodeButton from './SendCodeButton';

/** A device's region can be one without a calling code, such as Latin America. */
function getDeviceCountry(): string {
  return countrySchema.catch('ES').parse(getCountry());
}

interface PhoneStepProps<Result> extends CodeVerification<string, Result> {
  header: StepHeader;
  title: string;
  message: string;
  initialCountry?: string;
}

/** A whole screen that takes a phone number and verifies it by code. */
export default function PhoneStep<Result>({
  header,
  title,
  message,
  initialCountry = getDeviceCountry(),
  ...verification
}: PhoneStepProps<Result>): ReactElement {
  const { t } = useTranslation('auth');
  const { sendCode, isSending, error } = verification.delivery;
  const { fieldProps, submitForm } = usePhoneForm(sendCode, initialCountry);

  return (
    <FormStep
      header={header}
      title={title}
      message={message}
      error={error}
      footer={<SendCodeButton loading={isSending} onPress={submitForm} />}
    >
      <FormCard>
        <PhoneField {...fieldProps} suggestedCountries={[initialCountry]} />
      </FormCard>
      <CodeSheet
        {...verification}
        title={t('code.smsTitle')}
        getMessage={e164 => t('code.sentTo', { recipient: formatPhone(e164) })}
      />
    </FormStep>
  );
}
