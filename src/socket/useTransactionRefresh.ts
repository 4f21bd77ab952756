import type { Page } from '@orilla/contract/common';
import {
  transactionRoutes,
  transactionSchema,
  type Transaction,
  type TransactionFilter,
} from '@orilla/contract/transactions';
import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import { useApi } from '../contexts/ApiContext';
import { removeListItem, setListItem } from '../services/query/listItems';
import { hasPathPrefix } from '../services/query/queryKeys';

const { listTransactions, getReceipt } = transactionRoutes;

type TransactionPages = InfiniteData<Page<Transaction>>;

interface ListUpdate {
  transactionId: string;
  lists: Query[];
}

function getPages(list: Query): Page<Transaction>[] {
  return (list.state.data as TransactionPages | undefined)?.pages ?? [];
}

function isLongList(query: Query): boolean {
  return (
    query.queryKey[0] === listTransactions.path &&
    query.isActive() &&
    getPages(query).length > 1
  );
}

/**
 * Returns a function that updates the cache after a transaction has changed. A refetch
 * requests every loaded page, so a list of several pages gets only that transaction.
 */
export function useTransactionRefresh(): (transactionId: string) => void {
  const api = useApi();
  const queryClient = useQueryClient();

  async function belongsInList(
    transaction: Transaction,
    list: Query,
  ): Promise<boolean> {
    const filter = list.queryKey[1] as TransactionFilter;
    const matchesFields = (['type', 'currency', 'status'] as const).every(
      field => !filter[field] || filter[field] === transaction[field],
    );
    if (!matchesFields || !filter.q) {
      return matchesFields;
    }
    // Only the server can match a search text.
    const firstPage = await api.request(listTransactions, { query: filter });
    return [firstPage, ...getPages(list)].some(({ items }) =>
      items.some(item => item.id === transaction.id),
    );
  }

  async function updateLists({
    transactionId,
    lists,
  }: ListUpdate): Promise<void> {
    // Events from different server processes can arrive out of order, so their copy is not used.
    const transaction = transactionSchema.parse(
      await api.request(getReceipt, { params: { id: transactionId } }),
    );
    for (const list of lists) {
      const isListed = await belongsInList(transaction, list);
      // Waits for a running fetch, whose result would overwrite the change.
      await queryClient.refetchQueries(
        { queryKey: list.queryKey, exact: true, fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
      queryClient.setQueryData<TransactionPages>(
        list.queryKey,
        data =>
          data && {
            ...data,
            pages: isListed
              ? setListItem(data.pages, transaction)
              : removeListItem(data.pages, transactionId),
          },
      );
    }
  }

  const { mutate } = useMutation({
    // Updates in one scope run in sequence.
    scope: { id: 'transactionLists' },
    mutationFn: updateLists,
    onError: (_error, { lists }) =>
      queryClient.invalidateQueries({
        predicate: query => lists.includes(query),
      }),
  });

  return transactionId => {
    const lists = queryClient
      .getQueryCache()
      .findAll({ predicate: isLongList });
    void queryClient.invalidateQueries({
      predicate: query =>
        hasPathPrefix(query, [listTransactions.path]) && !lists.includes(query),
    });
    if (lists.length > 0) {
      mutate({ transactionId, lists });
    }
  };
}
