import { ApiError, type ErrorCode } from '@orilla/contract/errors';

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
