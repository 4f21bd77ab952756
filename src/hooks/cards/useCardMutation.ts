import { cardRoutes, type Card } from '@orilla/contract/cards';
import type { Page } from '@orilla/contract/common';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { getQueryKey, invalidatePaths } from '../../services/query/queryKeys';

function mergeCard(cards: Card[], changedCard: Card): Card[] {
  const cardsById = new Map(
    [...cards, changedCard].map(card => [card.id, card]),
  );
  return [...cardsById.values()].filter(card => card.status !== 'cancelled');
}

/** Shows the card that `sendRequest` returns at once. Null stands for a dismissed confirmation. */
export function useCardMutation<Input = void>(
  sendRequest: (input: Input) => Promise<Card | null>,
): UseMutationResult<Card | null, Error, Input> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: sendRequest,
    onSuccess(card) {
      if (card) {
        queryClient.setQueryData<Page<Card>>(
          getQueryKey(cardRoutes.listCards, {}),
          page => page && { ...page, items: mergeCard(page.items, card) },
        );
      }
    },
    onSettled: () => invalidatePaths(queryClient, [cardRoutes.listCards.path]),
  });
}
