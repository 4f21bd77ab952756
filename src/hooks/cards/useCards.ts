import { cardRoutes, type Card } from '@orilla/contract/cards';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';

export function useCards(): UseQueryResult<Card[]> {
  return useApiQuery(cardRoutes.listCards, {}, { select: page => page.items });
}
