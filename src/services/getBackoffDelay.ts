const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 10_000;

/** Exponential backoff in milliseconds. Jitter spreads clients after a server restart. */
export function getBackoffDelay(failureCount: number): number {
  const delay = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}
