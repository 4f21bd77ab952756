import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { SessionStore } from '../stores/sessionStore';
import { useDevice } from './DeviceContext';
import { SessionContext } from './SessionContext';

interface SessionProviderProps {
  store: SessionStore;
  children: ReactNode;
}

/** Remounts `children` for each session, so no state passes between holders. */
export default function SessionProvider({
  store,
  children,
}: SessionProviderProps): ReactElement {
  const { biometrics, downloads, crashReporter } = useDevice();
  const isRestored = useStore(store, state => state.isRestored);
  const sessionId = useStore(store, state => state.session?.id);

  useEffect(() => {
    store.getState().restoreSession().catch(crashReporter.reportError);
    // Another app may read a shared file after the share sheet closes, so it stays until now.
    downloads.deleteFiles().catch(crashReporter.reportError);

    return store.subscribe((state, previousState) => {
      if (previousState.session && !state.session) {
        crashReporter.setProfileId(null);
        biometrics.removeSecret().catch(crashReporter.reportError);
        downloads.deleteFiles().catch(crashReporter.reportError);
      }
    });
  }, [store, biometrics, downloads, crashReporter]);

  return (
    <SessionContext key={sessionId} value={store}>
      {isRestored && children}
    </SessionContext>
  );
}
