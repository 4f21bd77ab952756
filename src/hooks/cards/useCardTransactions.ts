import { cardRoutes, type CardTransaction } from '@orilla/contract/cards';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApiInfiniteQuery } from '../useApiInfiniteQuery';

export function useCardTransactions(
  cardId: string,
): UseInfiniteQueryResult<CardTransaction[]> {
  return useApiInfiniteQuery(cardRoutes.listTransactions, {
    params: { id: cardId },
    query: {},
  });
}
