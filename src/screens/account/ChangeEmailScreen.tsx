import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmailStep from '../../components/auth/EmailStep';
import { useContactChange } from '../../hooks/account/useContactChange';
import type { ScreenProps } from '../../navigation/types';

export default function ChangeEmailScreen({
  navigation,
}: ScreenProps<'ChangeEmail'>): ReactElement {
  const { t } = useTranslation('account');
  const { delivery, verifyCode } = useContactChange('email');

  return (
    <EmailStep
      header={{ title: t('change.email.action') }}
      title={t('change.email.title')}
      message={t('change.email.message')}
      delivery={delivery}
      onVerify={verifyCode}
      onVerified={navigation.goBack}
    />
  );
}
