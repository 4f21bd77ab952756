import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import AppLock from './src/components/auth/AppLock';
import ErrorBoundary from './src/components/ErrorBoundary';
import ToastHost from './src/components/ToastHost';
import AppProviders from './src/contexts/AppProviders';
import AppLinkHandler from './src/navigation/AppLinkHandler';
import RootNavigator from './src/navigation/RootNavigator';
import type { Backend } from './src/services/createBackend';
import type { DeviceServices } from './src/services/DeviceServices';
import HolderSync from './src/socket/HolderSync';

interface AppProps extends Backend {
  device: DeviceServices;
}

export default function App({
  api,
  connectLive,
  sessionStore,
  device,
}: AppProps): ReactElement {
  const stage = useStore(sessionStore, state => state.session?.stage);

  return (
    <AppProviders api={api} sessionStore={sessionStore} device={device}>
      <ErrorBoundary onError={device.crashReporter.reportError}>
        <AppLock>
          <RootNavigator />
          {stage === 'active' && <HolderSync connectLive={connectLive} />}
          <ToastHost />
        </AppLock>
        <AppLinkHandler />
      </ErrorBoundary>
    </AppProviders>
  );
}
