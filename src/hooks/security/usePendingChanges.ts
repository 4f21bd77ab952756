import { securityRoutes, type PendingChanges } from '@orilla/contract/security';
import { useApiQuery } from '../useApiQuery';

const NO_CHANGES: PendingChanges = { pinResetAt: null, recoveryAt: null };

export function usePendingChanges(): PendingChanges {
  return useApiQuery(securityRoutes.getPendingChanges, {}).data ?? NO_CHANGES;
}
