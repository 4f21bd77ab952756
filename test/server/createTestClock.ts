import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import type { Clock } from '../../server/src/clock';

export interface TestClock extends Clock {
  set(time: Date | string): void;
  advance(duration: Duration): void;
}

/** A clock that starts at the real time and moves only when it is told to. */
export function createTestClock(): TestClock {
  let timestamp = Date.now();
  return {
    now: () => new Date(timestamp),
    set(time) {
      timestamp = new Date(time).getTime();
    },
    advance(duration) {
      timestamp += milliseconds(duration);
    },
  };
}
