import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEmailForm } from '../../hooks/auth/useEmailForm';
import TextField from '../TextField';
import CodeSheet, { type CodeVerification } from './CodeSheet';
import FormCard from './FormCard';
import FormStep, { type StepHeader } from './FormStep';
import SendCodeButton from './SendCodeButton';

interface EmailStepProps<Result> extends CodeVerification<string, Result> {
  header: StepHeader;
  title: string;
  message: string;
  initialEmail?: string;
}

/** A whole screen that takes an e-mail address and verifies it by code. */
export default function EmailStep<Result>({
  header,
  title,
  message,
  initialEmail,
  ...verification
}: EmailStepProps<Result>): ReactElement {
  const { t } = useTranslation('auth');
  const { sendCode, isSending, error } = verification.delivery;
  const { fieldProps, submitForm } = useEmailForm(sendCode, initialEmail);

  return (
    <FormStep
      header={header}
      title={title}
      message={message}
      error={error}
      footer={<SendCodeButton loading={isSending} onPress={submitForm} />}
    >
      <FormCard>
        <TextField {...fieldProps} />
      </FormCard>
      <CodeSheet
        {...verification}
        title={t('signIn.codeTitle')}
        getMessage={recipient => t('code.sentTo', { recipient })}
      />
    </FormStep>
  );
}
