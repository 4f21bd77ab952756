import { authRoutes } from '@orilla/contract/auth';
import { securityRoutes } from '@orilla/contract/security';
import { useApi } from '../../contexts/ApiContext';
import { useSession } from '../../contexts/SessionContext';
import { createOfflinePin } from '../../services/offlinePin';

interface PinChange {
  verifyPin(pin: string): Promise<void>;
  changePin(pin: string, newPin: string): Promise<void>;
}

export function useChangePin(): PinChange {
  const api = useApi();
  const updateSession = useSession(state => state.updateSession);

  return {
    async verifyPin(pin) {
      await api.request(authRoutes.confirmSession, {
        body: { confirmation: { pin } },
      });
    },

    async changePin(pin, newPin) {
      await api.request(securityRoutes.changePin, { body: { pin, newPin } });
      await updateSession({ offlinePin: createOfflinePin(newPin) });
    },
  };
}
