import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { IconName } from '../../components/Icon';
import { useDevice } from '../../contexts/DeviceContext';

export interface BiometricSensor {
  /** What the platform calls the sensor, for use inside a sentence. */
  name: string;
  icon: IconName;
}

/** Describes the device's enrolled biometric sensor, if it has one. */
export function useBiometricSensor(): BiometricSensor | null {
  const { t } = useTranslation('auth');
  const { biometrics } = useDevice();
  const { data: kind } = useQuery({
    queryKey: ['biometryKind'],
    queryFn: () => biometrics.getBiometryKind(),
  });

  if (!kind) {
    return null;
  }
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    name: t(`biometrics.names.${platform}.${kind}`),
    icon: kind === 'face' ? 'face-recognition' : 'fingerprint',
  };
}
