import type { Confirmation } from '@orilla/contract/auth';
import {
  cardRoutes,
  isLooseningControls,
  type Card,
  type CardChanges,
} from '@orilla/contract/cards';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../contexts/ApiContext';
import { useConfirmation } from '../useConfirmation';
import { useCardMutation } from './useCardMutation';

/** Asks for a confirmation only if the changes loosen the card's controls. */
export function useUpdateCard(
  card: Card,
): UseMutationResult<Card | null, Error, CardChanges> {
  const { t } = useTranslation('cards');
  const api = useApi();
  const runConfirmed = useConfirmation();

  return useCardMutation((changes: CardChanges) => {
    const sendChanges = (confirmation?: Confirmation): Promise<Card> =>
      api.request(cardRoutes.updateCard, {
        params: { id: card.id },
        body: { ...changes, confirmation },
      });
    return isLooseningControls(card, changes)
      ? runConfirmed(sendChanges, { title: t('limits.confirm') })
      : sendChanges();
  });
}
