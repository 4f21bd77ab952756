import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getRemainingMs, type Deadline } from '../../utils/deadline';

const TICK_INTERVAL_MS = 200;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Re-renders the caller once a second. */
export function useRemainingSeconds(deadline: Deadline): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.ceil(getRemainingMs(deadline) / 1000),
  );
}

/** Re-renders the caller only when `deadline` passes. */
export function useIsExpired(deadline: Deadline | undefined): boolean {
  return useSyncExternalStore(
    subscribeToClock,
    () => deadline !== undefined && getRemainingMs(deadline) === 0,
  );
}
