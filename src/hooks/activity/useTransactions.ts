import {
  transactionRoutes,
  type Transaction,
  type TransactionFilter,
} from '@orilla/contract/transactions';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApiInfiniteQuery } from '../useApiInfiniteQuery';

export function useTransactions(
  filter: TransactionFilter = {},
): UseInfiniteQueryResult<Transaction[]> {
  return useApiInfiniteQuery(transactionRoutes.listTransactions, {
    query: filter,
  });
}
