import { transactionRoutes } from '@orilla/contract/transactions';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../../contexts/ApiContext';
import { removePendingKey } from '../../services/pendingRequestStorage';
import { useOpenReceipt } from './useOpenReceipt';

const RETRY_INTERVAL_MS = 3000;

/** Asks the server about `idempotencyKey` until it answers, and opens the receipt if there is one. */
export function useRequestOutcome(
  idempotencyKey: string,
): 'unknown' | 'applied' | 'cancelled' {
  const api = useApi();
  const openReceipt = useOpenReceipt();
  const { data: resolution } = useQuery({
    queryKey: ['requestOutcome', idempotencyKey],
    queryFn: ({ signal }) =>
      api.request(transactionRoutes.resolveIdempotencyKey, {
        body: { key: idempotencyKey },
        signal,
      }),
    retry: true,
    retryDelay: RETRY_INTERVAL_MS,
    staleTime: 'static',
  });

  useEffect(() => {
    if (resolution?.outcome === 'applied') {
      void openReceipt({
        idempotencyKey,
        transactionId: resolution.transactionId,
      });
    } else if (resolution?.outcome === 'cancelled') {
      void removePendingKey(idempotencyKey);
    }
  }, [resolution, idempotencyKey, openReceipt]);

  return resolution?.outcome ?? 'unknown';
}
