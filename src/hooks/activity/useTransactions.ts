import { normalizePastedText } from '@orilla/contract/text';
import {
  transactionRoutes,
  type Transaction,
  type TransactionFilter,
} from '@orilla/contract/transactions';
import {
  keepPreviousData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useApiInfiniteQuery } from '../useApiInfiniteQuery';
import { useDebouncedValue } from '../useDebouncedValue';

const DEBOUNCE_MS = 250;

/** During a search, the previous results stay on screen until the next ones arrive. */
export function useTransactions(
  filter: TransactionFilter = {},
): UseInfiniteQueryResult<Transaction[]> {
  const searchText = normalizePastedText(filter.q ?? '');
  const debouncedText = useDebouncedValue(searchText, DEBOUNCE_MS);
  // Clearing the search takes effect at once.
  const q = (searchText && debouncedText) || undefined;
  return useApiInfiniteQuery(
    transactionRoutes.listTransactions,
    { query: { ...filter, q } },
    { placeholderData: q ? keepPreviousData : undefined },
  );
}
