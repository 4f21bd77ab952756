import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useBiometrics } from '../../hooks/auth/useBiometrics';
import { useBiometricSensor } from '../../hooks/auth/useBiometricSensor';
import { createOfflinePin } from '../../services/offlinePin';
import ConfirmSheet from '../ConfirmSheet';

interface SignInCompletionProps {
  /** Null until the server has accepted a PIN in this session. */
  acceptedPin: string | null;
}

/** Offers biometrics if the device has a sensor, then opens the app. */
export default function SignInCompletion({
  acceptedPin,
}: SignInCompletionProps): ReactNode {
  const { t } = useTranslation('auth');
  const sensor = useBiometricSensor();
  const { enableBiometrics } = useBiometrics();
  const enrollment = useMutation({ mutationFn: enableBiometrics });
  const updateSession = useSession(state => state.updateSession);
  const setLocked = useSession(state => state.setLocked);
  const [isDeclined, setIsDeclined] = useState(false);
  const isComplete =
    acceptedPin !== null && (!sensor || isDeclined || enrollment.isSuccess);

  useEffect(() => {
    if (isComplete) {
      setLocked(false);
      void updateSession({
        stage: 'active',
        offlinePin: createOfflinePin(acceptedPin),
      });
    }
  }, [isComplete, acceptedPin, setLocked, updateSession]);

  if (!acceptedPin || !sensor) {
    return null;
  }
  return (
    <ConfirmSheet
      visible
      title={t('biometrics.offerTitle', { name: sensor.name })}
      message={t('biometrics.offerMessage')}
      confirmLabel={t('biometrics.enable', { name: sensor.name })}
      cancelLabel={t('biometrics.decline')}
      loading={enrollment.isPending}
      error={enrollment.isError ? t('biometrics.failed') : undefined}
      onConfirm={() => enrollment.mutate(acceptedPin)}
      onClose={() => setIsDeclined(true)}
    />
  );
}
