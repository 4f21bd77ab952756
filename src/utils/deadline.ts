// React Native provides `performance` but ships no type for it.
declare const performance: { now(): number };

/**
 * The end of an interval on both device clocks. Neither is reliable alone: the
 * monotonic clock stops during sleep, and the wall clock can be set back.
 */
export interface Deadline {
  monotonicMs: number;
  wallClockMs: number;
}

export function createDeadline(durationMs: number): Deadline {
  return {
    monotonicMs: performance.now() + durationMs,
    wallClockMs: Date.now() + durationMs,
  };
}

export function getRemainingMs(deadline: Deadline): number {
  return Math.max(
    0,
    Math.min(
      deadline.monotonicMs - performance.now(),
      deadline.wallClockMs - Date.now(),
    ),
  );
}
