import type { Clock } from '../../server/src/clock';

export interface AdjustableClock extends Clock {
  /** The clock keeps running from `time`. */
  set(time: Date): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(time) {
      offsetMs = time.getTime() - Date.now();
    },
  };
}
