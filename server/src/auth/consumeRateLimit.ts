import { ApiError } from '@orilla/contract/errors';
import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';
import { getSecondsUntil } from '../clock';
import type { ServerContext } from '../context';
import { computeKeyedHash } from './secrets';

export interface RateLimit {
  name: string;
  /** What is counted, such as an address or a profile id. Only its keyed hash is stored. */
  subject: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts one use in a fixed window that all processes share, and throws `rate_limited` past it. */
export async function consumeRateLimit(
  { database, clock, settings }: ServerContext,
  { name, subject, maxCount, windowSeconds }: RateLimit,
): Promise<void> {
  const now = clock.now();
  const isWindowOpen = sql`rate_limits.expires_at > ${now}`;
  const { useCount, expiresAt } = await database
    .insertInto('rateLimits')
    .values({
      key: computeKeyedHash(settings, 'rate-limit', [name, subject]),
      useCount: 1,
      expiresAt: addSeconds(now, windowSeconds),
    })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        useCount: sql`case when ${isWindowOpen} then rate_limits.use_count + 1 else 1 end`,
        expiresAt: sql`case when ${isWindowOpen} then rate_limits.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['useCount', 'expiresAt'])
    .executeTakeFirstOrThrow();

  if (useCount > maxCount) {
    throw new ApiError(
      'rate_limited',
      `The limit "${name}" of ${maxCount} in ${windowSeconds} s is exceeded`,
      {
        retryAfterSeconds: getSecondsUntil(expiresAt, now),
      },
    );
  }
}
