import { ApiError } from '@orilla/contract/errors';

export function requireRail<Rail>(
  rail: Rail | undefined,
  purpose: string,
): Rail {
  if (rail === undefined) {
    throw new ApiError(
      'rail_unavailable',
      `No rail is configured for ${purpose}`,
    );
  }
  return rail;
}
