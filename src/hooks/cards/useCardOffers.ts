import { cardRoutes, type CardOffer } from '@orilla/contract/cards';
import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApiQuery } from '../useApiQuery';

/** Refetches on focus, because the holder meets a condition on another screen. */
export function useCardOffers(): UseQueryResult<CardOffer[]> {
  const query = useApiQuery(
    cardRoutes.listOffers,
    {},
    { select: page => page.items },
  );
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  return query;
}
