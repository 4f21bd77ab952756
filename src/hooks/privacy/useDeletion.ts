import { deletionRoutes, type Deletion } from '@orilla/contract/deletion';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';

const BLOCKER_POLL_INTERVAL_MS = 5_000;

/** Refetches when the holder returns from fixing a blocker, and polls while any remains. */
export function useDeletion(): UseQueryResult<Deletion> {
  return useApiQuery(
    deletionRoutes.getDeletion,
    {},
    {
      enabled: useIsFocused(),
      refetchInterval: ({ state }) =>
        !!state.data?.blockers.length && BLOCKER_POLL_INTERVAL_MS,
    },
  );
}
