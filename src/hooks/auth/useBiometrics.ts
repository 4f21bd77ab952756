import { authRoutes } from '@orilla/contract/auth';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../contexts/ApiContext';
import { useDevice } from '../../contexts/DeviceContext';
import { useSession } from '../../contexts/SessionContext';

interface BiometricControls {
  isEnabled: boolean;
  enableBiometrics(pin: string): Promise<void>;
  disableBiometrics(): Promise<void>;
  /** Shows the biometric prompt. Resolves to null if it doesn't release the secret. */
  readDeviceSecret(title: string): Promise<string | null>;
  /** Erases the secret from this device without telling the server. */
  removeDeviceSecret(): Promise<void>;
}

export function useBiometrics(): BiometricControls {
  const { t } = useTranslation(['auth', 'common']);
  const api = useApi();
  const { biometrics } = useDevice();
  const isEnabled = useSession(state => !!state.session?.isBiometricsEnabled);
  const updateSession = useSession(state => state.updateSession);

  async function removeDeviceSecret(): Promise<void> {
    await updateSession({ isBiometricsEnabled: false });
    await biometrics.removeSecret();
  }

  return {
    isEnabled,
    removeDeviceSecret,

    async enableBiometrics(pin) {
      const { deviceSecret } = await api.request(
        authRoutes.createDeviceSecret,
        { body: { pin } },
      );
      await biometrics.storeSecret(deviceSecret, {
        title: t('confirmIdentity'),
        cancelLabel: t('common:cancel'),
      });
      await updateSession({ isBiometricsEnabled: true });
    },

    async disableBiometrics() {
      await api.request(authRoutes.revokeDeviceSecret, {});
      await removeDeviceSecret();
    },

    async readDeviceSecret(title) {
      if (!isEnabled) {
        return null;
      }
      const result = await biometrics.readSecret({
        title,
        cancelLabel: t('pin.use'),
      });
      if (result.status === 'invalidated') {
        await removeDeviceSecret();
      }
      return result.status === 'success' ? result.secret : null;
    },
  };
}
