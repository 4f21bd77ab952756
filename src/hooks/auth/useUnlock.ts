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
import { useBiometrics } from './useBiometrics';

/** After this long without a reply, the app unlocks as it does offline. A later refusal locks it again. */
export const SERVER_GRACE_MS = 500;
const SERVER_TIMEOUT_MS = 5_000;

type ServerOutcome = 'accepted' | 'unreachable';

interface UnlockActions {
  unlockWithPin(pin: string): Promise<void>;
  /** Leaves the app locked if the prompt is dismissed. */
  unlockWithBiometrics(): Promise<void>;
}

/** Rejects if the server refuses in time. */
function isAcceptedInTime(outcome: Promise<ServerOutcome>): Promise<boolean> {
  return Promise.race([
    outcome.then(value => value === 'accepted'),
    new Promise<boolean>(resolve =>
      setTimeout(resolve, SERVER_GRACE_MS, false),
    ),
  ]);
}

export function useUnlock(): UnlockActions {
  const { t } = useTranslation('auth');
  const api = useApi();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();
  const { updateSession, setLocked } = sessionStore.getState();
  const getSession = () => sessionStore.getState().session;
  const { readDeviceSecret, removeDeviceSecret } = useBiometrics();

  /** Shares the round trip of the confirmation, so that Home opens with fresh balances. */
  function prefetchWallets(): void {
    void queryClient.prefetchQuery(
      getQueryOptions(api, walletRoutes.listWallets, {}),
    );
  }

  /** Rejects with the server's refusal. Without an offline PIN, it also rejects if there is no reply. */
  async function confirmWithServer(
    confirmation: Confirmation,
  ): Promise<ServerOutcome> {
    const hasOfflinePin = !!getSession()?.offlinePin;
    if (hasOfflinePin && !onlineManager.isOnline()) {
      return 'unreachable';
    }
    const controller = new AbortController();
    if (hasOfflinePin) {
      setTimeout(() => controller.abort(), SERVER_TIMEOUT_MS);
    }
    prefetchWallets();
    try {
      await api.request(authRoutes.confirmSession, {
        body: { confirmation },
        signal: controller.signal,
      });
      return 'accepted';
    } catch (error) {
      if (hasOfflinePin && error instanceof NetworkError) {
        return 'unreachable';
      }
      if (hasErrorCode(error, 'pin_locked')) {
        await updateSession({ offlinePin: null });
      } else if (hasErrorCode(error, 'device_secret_invalid')) {
        await removeDeviceSecret();
      }
      throw error;
    }
  }

  function unlockUntilRefused(outcome: Promise<ServerOutcome>): void {
    const sessionId = getSession()?.id;
    setLocked(false);
    outcome.catch(error => {
      if (getSession()?.id !== sessionId) {
        return;
      }
      setLocked(true, error);
      if (hasErrorCode(error, 'pin_invalid')) {
        void updateSession({ offlinePin: null });
      }
    });
  }

  async function unlock(confirmation: Confirmation): Promise<void> {
    const pin = 'pin' in confirmation ? confirmation.pin : undefined;
    const outcome = confirmWithServer(confirmation);
    const isAccepted = await isAcceptedInTime(outcome);
    const offlinePin = getSession()?.offlinePin;

    if (!isAccepted && offlinePin) {
      try {
        if (pin) {
          await verifyOfflinePin(sessionStore, offlinePin, pin);
        }
        return unlockUntilRefused(outcome);
      } catch (offlineError) {
        // The PIN may have been changed on another device.
        if ((await outcome) === 'unreachable') {
          throw offlineError;
        }
      }
    }

    if ((await outcome) !== 'accepted') {
      throw new NetworkError('The server did not confirm the unlock');
    }
    if (pin) {
      await updateSession({ offlinePin: createOfflinePin(pin) });
    }
    setLocked(false);
  }

  return {
    unlockWithPin: pin => unlock({ pin }),

    async unlockWithBiometrics() {
      const deviceSecret = await readDeviceSecret(t('unlock.title'));
      if (deviceSecret) {
        await unlock({ deviceSecret });
      }
    },
  };
}
