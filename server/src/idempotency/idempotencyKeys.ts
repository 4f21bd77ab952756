import { hash } from 'node:crypto';
import type { Confirmation } from '@orilla/contract/auth';
import { ApiError } from '@orilla/contract/errors';
import type { Route } from '@orilla/contract/route';
import type { HolderSession } from '../auth/Session';
import type { Database } from '../database/tables';
import type { IdempotencyKeyRow } from './tables';

/** The part of a route handler's input that identifies a request. */
export interface IdempotentRequest {
  session: HolderSession;
  idempotencyKey: string;
  params?: unknown;
  body?: { confirmation?: Confirmation; [field: string]: unknown };
}

export interface IdempotentResult<Response> {
  /** Must survive a JSON round trip. */
  response: Response;
  /** The receipt to show a client that lost the response. */
  transactionId: string | null;
}

/** Validation has already put the body's fields in the order of its schema. */
function computeFingerprint(
  route: Route,
  { params, body }: IdempotentRequest,
): string {
  // Adding a key to a spread is slow in V8, so only a body with a confirmation is copied.
  const fields = body?.confirmation
    ? { ...body, confirmation: undefined }
    : body;
  const parts = [route.method, route.path, params, fields ?? {}];
  return hash('sha256', JSON.stringify(parts), 'base64url');
}

export function buildIdempotencyKeyRow(
  route: Route,
  request: IdempotentRequest,
  { response, transactionId }: IdempotentResult<unknown>,
  now: Date,
): IdempotencyKeyRow {
  return {
    profileId: request.session.profileId,
    key: request.idempotencyKey,
    fingerprint: computeFingerprint(route, request),
    responseJson: JSON.stringify(response),
    transactionId,
    createdAt: now,
  };
}

export function findIdempotencyKey(
  database: Database,
  profileId: string,
  key: string,
): Promise<IdempotencyKeyRow | undefined> {
  return database
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('profileId', '=', profileId)
    .where('key', '=', key)
    .executeTakeFirst();
}

/** Returns the first response to `request`, if any. Throws if its key cannot be used for it. */
export async function findStoredResponse<Response>(
  database: Database,
  route: Route,
  request: IdempotentRequest,
): Promise<Response | undefined> {
  const row = await findIdempotencyKey(
    database,
    request.session.profileId,
    request.idempotencyKey,
  );
  if (!row) {
    return undefined;
  }
  if (row.responseJson === null) {
    throw new ApiError(
      'idempotency_key_cancelled',
      'This Idempotency-Key was cancelled',
    );
  }
  if (row.fingerprint !== computeFingerprint(route, request)) {
    throw new ApiError(
      'idempotency_key_reused',
      'This Idempotency-Key was used for a different request',
    );
  }
  return JSON.parse(row.responseJson);
}
