import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPersistOptions } from '../services/query/createPersistOptions';
import { createQueryClient } from '../services/query/createQueryClient';
import { useDevice } from './DeviceContext';
import { useSession, useSessionStore } from './SessionContext';

interface QueryProviderProps {
  children: ReactNode;
}

/** Provides one session's query cache. */
export default function QueryProvider({
  children,
}: QueryProviderProps): ReactElement {
  const { deviceInfo } = useDevice();
  const sessionStore = useSessionStore();
  const sessionId = useSession(state => state.session?.id);
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(`${sessionId}:${deviceInfo.getAppVersion()}`),
  );

  useEffect(
    () => () => {
      if (sessionStore.getState().session?.id !== sessionId) {
        // Also cancels a throttled write that would land after sign-out.
        void persistOptions.persister.removeClient();
      }
    },
    [sessionStore, sessionId, persistOptions],
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
