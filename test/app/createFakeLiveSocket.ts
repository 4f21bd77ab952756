import type { LiveEvent } from '@orilla/contract/liveEvents';
import { act } from '@testing-library/react-native';
import type { LiveListener } from '../../src/socket/LiveConnector';

export function createFakeLiveSocket() {
  const listeners = new Set<LiveListener>();
  return {
    connect(listener: LiveListener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    isConnected: () => listeners.size > 0,
    async emitEvent(event: LiveEvent) {
      await act(async () => {
        listeners.forEach(listener => listener.onEvent(event));
      });
    },
  };
}
