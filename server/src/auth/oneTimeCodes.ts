import { randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@orilla/contract/auth';
import { ApiError } from '@orilla/contract/errors';
import { addMinutes } from 'date-fns/addMinutes';
import type { ServerContext } from '../context';
import type { Settings } from '../settings';
import type { CodePurpose } from './codeMessages';
import { computeKeyedHash } from './secrets';

/** A code is valid only for the purpose, recipient and scope that it was issued for. */
export interface CodeTarget {
  purpose: CodePurpose;
  /** A normalised e-mail address or E.164 number. */
  recipient: string;
  /** Binds the code to its requester, such as a session id. */
  scope?: string;
}

const MAX_ATTEMPTS = 5;

function hashTarget(
  settings: Settings,
  { purpose, recipient, scope = '' }: CodeTarget,
): Buffer {
  return computeKeyedHash(settings, 'code-target', [purpose, recipient, scope]);
}

function hashCode(settings: Settings, key: Buffer, code: string): Buffer {
  return computeKeyedHash(settings, 'code', [key.toString('hex'), code]);
}

function createExpiredError(): ApiError {
  return new ApiError(
    'code_expired',
    'The code has expired, was used, or has no attempts left',
  );
}

/** Stores a new code in place of the target's previous one, and returns it. */
export async function issueCode(
  { database, clock, settings }: ServerContext,
  target: CodeTarget,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const key = hashTarget(settings, target);
  const state = {
    codeHash: hashCode(settings, key, code),
    attemptCount: 0,
    expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
  };
  await database
    .insertInto('oneTimeCodes')
    .values({ key, ...state })
    .onConflict(conflict => conflict.column('key').doUpdateSet(state))
    .execute();
  return code;
}

/** Consumes the target's code, or throws `code_invalid` or `code_expired`. */
export async function verifyCode(
  { database, clock, settings }: ServerContext,
  target: CodeTarget,
  code: string,
): Promise<void> {
  const key = hashTarget(settings, target);
  // The attempt is counted before the comparison, so concurrent requests gain no extra attempts.
  const stored = await database
    .updateTable('oneTimeCodes')
    .set(builder => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('key', '=', key)
    .where('attemptCount', '<', MAX_ATTEMPTS)
    .where('expiresAt', '>', clock.now())
    .returning(['codeHash', 'attemptCount'])
    .executeTakeFirst();
  if (!stored) {
    throw createExpiredError();
  }
  if (!timingSafeEqual(stored.codeHash, hashCode(settings, key, code))) {
    throw new ApiError('code_invalid', 'The code is incorrect', {
      attemptsRemaining: MAX_ATTEMPTS - stored.attemptCount,
    });
  }

  const { numDeletedRows } = await database
    .deleteFrom('oneTimeCodes')
    .where('key', '=', key)
    .where('codeHash', '=', stored.codeHash)
    .executeTakeFirst();
  if (numDeletedRows === 0n) {
    throw createExpiredError();
  }
}
