import { onlineManager, QueryClient } from '@tanstack/react-query';
import { NetworkError } from '../ApiClient';

const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a query with no cached data fails instead of staying pending.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          error instanceof NetworkError &&
          onlineManager.isOnline() &&
          failureCount < MAX_RETRY_COUNT,
      },
      // The default mode would queue a mutation and send it later, unattended.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
