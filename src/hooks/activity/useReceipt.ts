import { transactionRoutes, type Receipt } from '@orilla/contract/transactions';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';

export function useReceipt(transactionId: string): UseQueryResult<Receipt> {
  return useApiQuery(transactionRoutes.getReceipt, {
    params: { id: transactionId },
  });
}
