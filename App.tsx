import type { ReactElement } from 'react';
import AppProviders from './src/contexts/AppProviders';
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
    <AppProviders api={api} sessionStore={sessionStore} device={device}>
      <RootNavigator />
    </AppProviders>
  );
}
