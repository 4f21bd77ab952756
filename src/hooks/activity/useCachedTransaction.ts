import type { Page } from '@orilla/contract/common';
import {
  transactionRoutes,
  type Transaction,
} from '@orilla/contract/transactions';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';

/** Returns the transaction from any cached list, without a request. */
export function useCachedTransaction(
  transactionId: string,
): Transaction | undefined {
  return useQueryClient()
    .getQueriesData<InfiniteData<Page<Transaction>>>({
      queryKey: [transactionRoutes.listTransactions.path],
    })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(transaction => transaction.id === transactionId);
}
