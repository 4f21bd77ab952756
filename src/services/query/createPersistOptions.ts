import { cardRoutes } from '@orilla/contract/cards';
import { profileRoutes } from '@orilla/contract/profile';
import { transactionRoutes } from '@orilla/contract/transactions';
import { walletRoutes } from '@orilla/contract/wallets';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { holderStorage } from '../holderStorage';
import { keepFirstPage } from './trimPages';

/** The storage is unencrypted: list only small responses that hold no secret. */
const PERSISTED_PATHS: readonly unknown[] = [
  cardRoutes.listCards.path,
  profileRoutes.getProfile.path,
  transactionRoutes.listTransactions.path,
  walletRoutes.listWallets.path,
];

/** Stores each query's last data as a success, even if its latest refetch failed. */
function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map(query => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** A stored cache is discarded unless it was written with the same `buster`. */
export function createPersistOptions(
  buster: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    buster,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      storage: holderStorage,
      key: 'queryCache',
      serialize: serializeCache,
    }),
    dehydrateOptions: {
      serializeData: keepFirstPage,
      shouldDehydrateQuery: ({ queryKey: [path], state }) =>
        state.data !== undefined && PERSISTED_PATHS.includes(path),
    },
  };
}
