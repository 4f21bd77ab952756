/** Returns the `code` with which a native module rejected a promise. */
export function getNativeErrorCode(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
}
