export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Rounded up, so that a retry after this many seconds is never early. */
export function getSecondsUntil(time: Date, now: Date): number {
  return Math.ceil((time.getTime() - now.getTime()) / 1000);
}
