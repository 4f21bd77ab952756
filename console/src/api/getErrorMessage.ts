import { ApiError } from '@orilla/contract/errors';

/** Staff routes word their own refusals. These come from modules that the app shares. */
export function getErrorMessage(error: Error): string {
  const { code, details } =
    error instanceof ApiError ? error : ({} as Partial<ApiError>);
  switch (code) {
    case 'code_invalid':
      return `That code is wrong or was already used. Tries left: ${details?.attemptsRemaining}.`;
    case 'code_expired':
      return 'That code has expired. Start again to get a new one.';
    case 'rate_limited':
      return `Too many tries. Try again in ${Math.ceil(Number(details?.retryAfterSeconds) / 60)} min.`;
    default:
      return error.message.replace(/\.?$/, '.');
  }
}
