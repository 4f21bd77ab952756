import { ApiError } from '@orilla/contract/errors';

/** A read answers `invalid_request` when the id in its address is malformed. */
export function isNotFound(error: Error | null): boolean {
  return (
    error instanceof ApiError &&
    (error.code === 'not_found' || error.code === 'invalid_request')
  );
}
