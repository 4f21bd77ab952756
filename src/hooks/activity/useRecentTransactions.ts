import {
  transactionRoutes,
  type Transaction,
} from '@orilla/contract/transactions';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { trimPages } from '../../services/query/trimPages';
import type { QueryState } from '../../types/QueryState';
import { useTransactions } from './useTransactions';

/** The first page of the list that Activity shows, so that Activity opens from the cache. */
export function useRecentTransactions(): QueryState<Transaction[]> {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(
      () => trimPages(queryClient, [transactionRoutes.listTransactions.path]),
      [queryClient],
    ),
  );
  return useTransactions();
}
