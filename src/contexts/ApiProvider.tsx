import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { ApiClient } from '../services/ApiClient';
import { createConnectivityMonitor } from '../services/createConnectivityMonitor';
import { ApiContext } from './ApiContext';

interface ApiProviderProps {
  api: ApiClient;
  children: ReactNode;
}

function subscribeToAppState(): () => void {
  // `inactive`, which a biometric prompt causes, still counts as focused.
  const subscription = AppState.addEventListener('change', status =>
    focusManager.setFocused(status !== 'background'),
  );
  return () => subscription.remove();
}

export default function ApiProvider({
  api,
  children,
}: ApiProviderProps): ReactElement {
  const monitor = useMemo(() => createConnectivityMonitor(api), [api]);

  useEffect(subscribeToAppState, []);
  useEffect(() => monitor.startMonitoring(), [monitor]);

  return <ApiContext value={monitor.api}>{children}</ApiContext>;
}
