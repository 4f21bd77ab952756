import { authRoutes, type Confirmation } from '@orilla/contract/auth';
import { walletRoutes } from '@orilla/contract/wallets';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../contexts/ApiContext';
import { useSessionStore } from '../../contexts/SessionContext';
import { NetworkError } from '../../services/ApiClient';
import { hasErrorCode } from '../../services/hasErrorCode';
import { createOfflinePin, verifyOfflinePin } from '../../services/offlinePin';
import { getQueryOptions } from '../../services/query/getQueryOptions';
import type { OfflinePin } from '../../stores/sessionStore';
import { useBiometrics } from './useBiometrics';

const SERVER_TIMEOUT_MS = 5_000;

interface UnlockActions {
  unlockWithPin(pin: string): Promise<void>;
  /** Leaves the app locked if the prompt is dismissed. */
  unlockWithBiometrics(): Promise<void>;
}

export function useUnlock(): UnlockActions {
  const { t } = useTranslation('auth');
  const api = useApi();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();
  const { updateSession, setLocked } = sessionStore.getState();
  const { readDeviceSecret, removeDeviceSecret } = useBiometrics();

  /** Shares the round trip of the confirmation, so that Home opens with fresh balances. */
  function prefetchWallets(): void {
    void queryClient.prefetchQuery(
      getQueryOptions(api, walletRoutes.listWallets, {}),
    );
  }

  /** Resolves to null if the server accepts, or to the offline PIN if it cannot be reached. */
  async function confirmWithServer(
    confirmation: Confirmation,
  ): Promise<OfflinePin | null> {
    const offlinePin = sessionStore.getState().session?.offlinePin;
    if (offlinePin && !onlineManager.isOnline()) {
      return offlinePin;
    }
    const controller = new AbortController();
    if (offlinePin) {
      setTimeout(() => controller.abort(), SERVER_TIMEOUT_MS);
    }
    prefetchWallets();
    try {
      await api.request(authRoutes.confirmSession, {
        body: { confirmation },
        signal: controller.signal,
      });
      return null;
    } catch (error) {
      if (offlinePin && error instanceof NetworkError) {
        return offlinePin;
      }
      if (hasErrorCode(error, 'pin_locked')) {
        await updateSession({ offlinePin: null });
      } else if (hasErrorCode(error, 'device_secret_invalid')) {
        await removeDeviceSecret();
      }
      throw error;
    }
  }

  return {
    async unlockWithPin(pin) {
      const offlinePin = await confirmWithServer({ pin });
      if (offlinePin) {
        await verifyOfflinePin(sessionStore, offlinePin, pin);
      } else {
        await updateSession({ offlinePin: createOfflinePin(pin) });
      }
      setLocked(false);
    },

    async unlockWithBiometrics() {
      const deviceSecret = await readDeviceSecret(t('unlock.title'));
      if (deviceSecret) {
        await confirmWithServer({ deviceSecret });
        setLocked(false);
      }
    },
  };
}
