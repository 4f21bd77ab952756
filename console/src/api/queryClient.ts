import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Many reads are audited, so none is repeated unasked.
    queries: { retry: false, refetchOnWindowFocus: false },
    // The default would queue an action while offline and send it later.
    mutations: { networkMode: 'always' },
  },
});
