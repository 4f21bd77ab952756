import { useMemo, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import NavigationProvider from '../navigation/NavigationProvider';
import type { ApiClient } from '../services/ApiClient';
import type { DeviceServices } from '../services/DeviceServices';
import { trackSystemDialogs } from '../services/systemDialogs';
import type { SessionStore } from '../stores/sessionStore';
import ApiProvider from './ApiProvider';
import { DeviceContext } from './DeviceContext';
import PinPromptProvider from './PinPromptProvider';
import PreferencesProvider from './PreferencesProvider';
import QueryProvider from './QueryProvider';
import SessionProvider from './SessionProvider';

interface AppProvidersProps {
  api: ApiClient;
  sessionStore: SessionStore;
  device: DeviceServices;
  children: ReactNode;
}

export default function AppProviders({
  api,
  sessionStore,
  device,
  children,
}: AppProvidersProps): ReactElement {
  const trackedDevice = useMemo(() => trackSystemDialogs(device), [device]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={trackedDevice}>
          <PreferencesProvider>
            <ApiProvider api={api}>
              <SessionProvider store={sessionStore}>
                <QueryProvider>
                  <NavigationProvider>
                    <PinPromptProvider>{children}</PinPromptProvider>
                  </NavigationProvider>
                </QueryProvider>
              </SessionProvider>
            </ApiProvider>
          </PreferencesProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
