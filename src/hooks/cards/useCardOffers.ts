import { cardRoutes, type CardOffer } from '@orilla/contract/cards';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';

/** Refetches on focus, because the holder meets a condition on another screen. */
export function useCardOffers(): UseQueryResult<CardOffer[]> {
  return useApiQuery(
    cardRoutes.listOffers,
    {},
    { select: page => page.items, subscribed: useIsFocused() },
  );
}
