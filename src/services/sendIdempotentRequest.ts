import { ApiError, ERROR_STATUS } from '@orilla/contract/errors';
import { v4 as createUuid } from 'uuid';
import { removePendingKey, savePendingKey } from './pendingRequestStorage';

const RETRY_DELAY_MS = 1000;

/** The server may or may not have applied the request; its key is still saved. */
export class UnknownOutcomeError extends Error {
  name = 'UnknownOutcomeError';
  readonly idempotencyKey: string;

  constructor(idempotencyKey: string) {
    super(`No outcome is known for idempotency key ${idempotencyKey}`);
    this.idempotencyKey = idempotencyKey;
  }
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && ERROR_STATUS[error.code] < 500;
}

export interface AppliedRequest {
  idempotencyKey: string;
  transactionId: string;
}

/**
 * Saves a new idempotency key, calls `send` with it, and repeats the call once if
 * the reply is lost and `signal` is not aborted. A refusal removes the key; after
 * a success the caller removes it, once it has shown the receipt.
 */
export async function sendIdempotentRequest(
  send: (idempotencyKey: string) => Promise<string>,
  signal: AbortSignal,
): Promise<AppliedRequest> {
  const idempotencyKey = createUuid();
  await savePendingKey(idempotencyKey);

  try {
    return { idempotencyKey, transactionId: await send(idempotencyKey) };
  } catch (error) {
    if (isRefusal(error)) {
      await removePendingKey(idempotencyKey);
      throw error;
    }
  }

  await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
  if (signal.aborted) {
    throw new UnknownOutcomeError(idempotencyKey);
  }
  try {
    return { idempotencyKey, transactionId: await send(idempotencyKey) };
  } catch {
    // Even a refusal, such as `rate_limited`, says nothing about the first attempt.
    throw new UnknownOutcomeError(idempotencyKey);
  }
}
