import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { ApiClient } from '../services/ApiClient';
import type { DeviceServices } from '../services/DeviceServices';
import type { SessionStore } from '../stores/sessionStore';
import ApiProvider from './ApiProvider';
import { DeviceContext } from './DeviceContext';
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
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <PreferencesProvider>
            <ApiProvider api={api}>
              <SessionProvider store={sessionStore}>
                <QueryProvider>
                  <NavigationContainer>{children}</NavigationContainer>
                </QueryProvider>
              </SessionProvider>
            </ApiProvider>
          </PreferencesProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
