import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Many reads are audited, so none is repeated unasked.
      retry: false,
      refetchOnWindowFocus: false,
      // The default would show a loading state for as long as the browser is offline.
      networkMode: 'always',
    },
    // The default would queue an action while offline and send it later.
    mutations: { networkMode: 'always' },
  },
});

/** An outage fails several queries, such as those of the menu, so one retry repeats them all. */
export function retryFailedQueries(): Promise<void> {
  return queryClient.refetchQueries({
    type: 'active',
    predicate: query => query.state.status === 'error',
  });
}
