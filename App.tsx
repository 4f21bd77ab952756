import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ApiContext } from './src/contexts/ApiContext';
import { DeviceContext } from './src/contexts/DeviceContext';
import QueryProvider from './src/contexts/QueryProvider';
import SessionProvider from './src/contexts/SessionProvider';
import { i18n } from './src/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import type { Backend } from './src/services/createBackend';
import type { DeviceServices } from './src/services/DeviceServices';

interface AppProps extends Backend {
  device: DeviceServices;
}

export default function App({
  api,
  sessionStore,
  device,
}: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <DeviceContext value={device}>
            <ApiContext value={api}>
              <SessionProvider store={sessionStore}>
                <QueryProvider>
                  <RootNavigator />
                </QueryProvider>
              </SessionProvider>
            </ApiContext>
          </DeviceContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
