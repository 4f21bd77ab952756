import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionNotice from '../../components/auth/ConnectionNotice';
import Button from '../../components/Button';
import Logo from '../../components/Logo';
import type { ScreenProps } from '../../navigation/types';
import AuthLayout from './AuthLayout';
import WelcomeCarousel from './WelcomeCarousel';

export default function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <AuthLayout
      headerLeft={<Logo size={36} showWordmark />}
      footer={
        <Button
          label={t('welcome.start')}
          onPress={() => navigation.navigate('SignIn')}
        />
      }
    >
      <ConnectionNotice />
      <WelcomeCarousel />
    </AuthLayout>
  );
}
