import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import DigitEntry from '../../components/auth/DigitEntry';
import { useSession } from '../../contexts/SessionContext';
import { useBiometrics } from '../../hooks/auth/useBiometrics';
import { useBiometricSensor } from '../../hooks/auth/useBiometricSensor';
import { useUnlock } from '../../hooks/auth/useUnlock';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAppState } from '../../hooks/useAppState';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import PinScreenLayout from './PinScreenLayout';

export default function UnlockScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { unlockWithPin, unlockWithBiometrics } = useUnlock();
  const {
    mutate: promptBiometrics,
    isIdle,
    isPending,
    error: biometricsError,
  } = useMutation({ mutationFn: unlockWithBiometrics });
  const lockError = useSession(state => state.lockError);
  const error = biometricsError ?? lockError;
  const { isEnabled } = useBiometrics();
  const sensor = useBiometricSensor();
  const isAppActive = useAppState() === 'active';
  // The default would close a screen behind the lock.
  useAndroidBackButton(BackHandler.exitApp);

  useEffect(() => {
    if (isAppActive && isIdle) {
      promptBiometrics();
    }
  }, [isAppActive, isIdle, promptBiometrics]);

  const biometricsKey =
    isEnabled && sensor && !isPending
      ? {
          icon: sensor.icon,
          label: t('biometrics.enable', { name: sensor.name }),
          onPress: () => promptBiometrics(),
        }
      : undefined;

  return (
    <PinScreenLayout title={t('unlock.title')} message={t('unlock.message')}>
      <DigitEntry
        variant="pin"
        initialErrorMessage={error ? getErrorMessage(error) : undefined}
        extraKey={biometricsKey}
        onSubmit={unlockWithPin}
      />
    </PinScreenLayout>
  );
}
