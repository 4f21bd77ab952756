import { createOfflinePin } from '../../src/services/offlinePin';
import type { SessionStore } from '../../src/stores/sessionStore';
import { SANDBOX_PIN } from '../sandbox/accounts/contract';

/** Signs in with the tokens in `#token=…&refreshToken=…`, as sample logins and tests do. */
export async function startLinkedSession(
  sessionStore: SessionStore,
): Promise<void> {
  const parameters = new URLSearchParams(window.location.hash.slice(1));
  const token = parameters.get('token');
  const refreshToken = parameters.get('refreshToken');
  if (token && refreshToken) {
    window.history.replaceState(null, '', '/');
    const { startSession, updateSession } = sessionStore.getState();
    await startSession({ token, refreshToken, stage: 'active' });
    await updateSession({ offlinePin: createOfflinePin(SANDBOX_PIN) });
  }
}
