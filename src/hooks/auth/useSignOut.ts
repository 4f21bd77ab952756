import { authRoutes } from '@orilla/contract/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../contexts/ApiContext';
import { useSession } from '../../contexts/SessionContext';

const REVOCATION_TIMEOUT_MS = 3_000;

/** Erases the session from this device, even if the server can't be told. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const endSession = useSession(state => state.endSession);

  return useMutation({
    async mutationFn() {
      await Promise.race([
        api.request(authRoutes.signOut, {}).catch(() => undefined),
        new Promise<void>(resolve =>
          setTimeout(resolve, REVOCATION_TIMEOUT_MS),
        ),
      ]);
      await endSession();
    },
  });
}
