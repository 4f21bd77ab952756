import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import SwitchRow from '../../components/SwitchRow';
import { usePinPrompt } from '../../contexts/PinPromptContext';
import { useBiometrics } from '../../hooks/auth/useBiometrics';
import { useBiometricSensor } from '../../hooks/auth/useBiometricSensor';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showErrorToast } from '../../utils/showErrorToast';

export default function BiometricsRow(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const isOnline = useIsOnline();
  const sensor = useBiometricSensor();
  const promptPin = usePinPrompt();
  const { isEnabled, enableBiometrics, disableBiometrics } = useBiometrics();
  const toggle = useMutation({
    mutationFn: (shouldEnable: boolean) =>
      shouldEnable
        ? promptPin(enableBiometrics, t('auth:confirmIdentity'))
        : disableBiometrics(),
    onError: error => showErrorToast(error, t('unchanged')),
  });

  if (!sensor) {
    return (
      <ListRow
        icon="fingerprint"
        title={t('biometrics.title')}
        subtitle={t('biometrics.unavailable')}
      />
    );
  }
  return (
    <SwitchRow
      icon={sensor.icon}
      title={t('auth:biometrics.enable', { name: sensor.name })}
      subtitle={t(isOnline ? 'biometrics.description' : 'biometrics.offline')}
      value={isEnabled}
      disabled={!isOnline || toggle.isPending}
      onValueChange={shouldEnable => toggle.mutate(shouldEnable)}
    />
  );
}
