import { RECOVERY_DELAY_HOURS } from '@orilla/contract/recovery';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormCard from '../../components/auth/FormCard';
import FormStep, { type StepHeader } from '../../components/auth/FormStep';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { useEmailForm } from '../../hooks/auth/useEmailForm';

interface AccountEmailStepProps {
  header: StepHeader;
  initialEmail: string;
  onSubmit(accountEmail: string): void;
}

export default function AccountEmailStep({
  header,
  initialEmail,
  onSubmit,
}: AccountEmailStepProps): ReactElement {
  const { t } = useTranslation(['recovery', 'common']);
  const { fieldProps, submitForm } = useEmailForm(onSubmit, initialEmail);

  return (
    <FormStep
      header={header}
      title={t('account.title')}
      message={t('account.message')}
      footer={<Button label={t('common:continue')} onPress={submitForm} />}
    >
      <FormCard>
        <TextField
          {...fieldProps}
          label={t('account.label')}
          hint={t('account.hint')}
          returnKeyType="next"
        />
      </FormCard>
      <Notice
        icon="passport"
        message={t('account.requirements', { hours: RECOVERY_DELAY_HOURS })}
      />
    </FormStep>
  );
}
