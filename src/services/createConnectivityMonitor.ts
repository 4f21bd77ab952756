import { healthRoutes } from '@orilla/contract/health';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { NetworkError, type ApiClient } from './ApiClient';
import { getBackoffDelay } from './getBackoffDelay';

// By default NetInfo polls a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export interface ConnectivityMonitor {
  /** The given client, with each request's outcome reported to the monitor. */
  api: ApiClient;
  /** Returns the function that stops monitoring. */
  startMonitoring(): () => void;
}

/**
 * Keeps `onlineManager` equal to "the API answers". A NetInfo event or a failed
 * request only triggers a health check, since neither proves that it doesn't.
 */
export function createConnectivityMonitor(api: ApiClient): ConnectivityMonitor {
  let pendingCheck: AbortController | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function cancelCheck(): void {
    clearTimeout(retryTimer);
    pendingCheck?.abort();
    pendingCheck = null;
  }

  function setOnline(isOnline: boolean): void {
    cancelCheck();
    if (isOnline) {
      failureCount = 0;
    } else {
      retryTimer = setTimeout(checkHealth, getBackoffDelay(failureCount++));
    }
    onlineManager.setOnline(isOnline);
  }

  async function checkHealth(): Promise<void> {
    if (pendingCheck || !focusManager.isFocused()) {
      return;
    }
    pendingCheck = new AbortController();
    const { signal } = pendingCheck;
    const isOnline = await api.request(healthRoutes.getHealth, { signal }).then(
      () => true,
      error => !(error instanceof NetworkError),
    );
    if (!signal.aborted) {
      setOnline(isOnline);
    }
  }

  async function trackOutcome<Result>(
    pendingResult: Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    try {
      const result = await pendingResult;
      setOnline(true);
      return result;
    } catch (error) {
      if (error instanceof NetworkError && !signal?.aborted) {
        void checkHealth();
      }
      throw error;
    }
  }

  return {
    api: {
      request: (route, options) =>
        trackOutcome(api.request(route, options), options.signal),
      download: (route, options) =>
        trackOutcome(api.download(route, options), options.signal),
    },

    startMonitoring() {
      const unsubscribeNetInfo = NetInfo.addEventListener(checkHealth);
      const unsubscribeFocus = focusManager.subscribe(checkHealth);
      return () => {
        unsubscribeNetInfo();
        unsubscribeFocus();
        cancelCheck();
      };
    },
  };
}
