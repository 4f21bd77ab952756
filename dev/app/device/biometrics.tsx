import type { Biometrics } from '../../../src/services/DeviceServices';
import { openDialog } from './openDialog';
import { phoneSettingsStore } from './phoneSettingsStore';
import { secureStorage } from './secureStorage';
import SystemDialog from './SystemDialog';

function getSecretKey(): string {
  return `biometric:${phoneSettingsStore.getState().biometricEnrollmentId}`;
}

export const biometrics: Biometrics = {
  getBiometryKind: async () => phoneSettingsStore.getState().biometryKind,
  storeSecret: secret => secureStorage.setItem(getSecretKey(), secret),
  removeSecret: () => secureStorage.removeItem(getSecretKey()),

  async readSecret({ title }) {
    const secret = await secureStorage.getItem(getSecretKey());
    if (secret === null) {
      return { status: 'invalidated' };
    }
    return openDialog(close => (
      <SystemDialog
        title={title}
        confirmLabel="Match"
        cancelLabel="No match"
        onConfirm={() => close({ status: 'success', secret })}
        onCancel={() => close({ status: 'cancelled' })}
      >
        <p>Simulated biometric sensor</p>
      </SystemDialog>
    ));
  },
};
