import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PhoneStep from '../../components/auth/PhoneStep';
import { useContactChange } from '../../hooks/account/useContactChange';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/types';

export default function ChangePhoneScreen({
  navigation,
}: ScreenProps<'ChangePhone'>): ReactElement {
  const { t } = useTranslation('account');
  const { data: profile } = useProfile();
  const { delivery, verifyCode } = useContactChange('phone');

  return (
    <PhoneStep
      header={{ title: t('change.phone.action') }}
      title={t('change.phone.title')}
      message={t('change.phone.message')}
      initialCountry={profile?.residenceCountry}
      delivery={delivery}
      onVerify={verifyCode}
      onVerified={navigation.goBack}
    />
  );
}
