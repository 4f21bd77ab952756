import { computeKeyedHash, hashSecret } from '../auth/secrets';
import type { Settings } from '../settings';

const TOKEN_BYTES = 16;

/** The token is derived, so a link can be shared again although the database holds only its hash. */
function deriveToken(settings: Settings, recordId: string): string {
  return computeKeyedHash(settings, 'public-link', [recordId])
    .subarray(0, TOKEN_BYTES)
    .toString('hex');
}

/** Store it with the record, and find the record by `hashSecret(token)`. */
export function computeTokenHash(settings: Settings, recordId: string): Buffer {
  return hashSecret(deriveToken(settings, recordId));
}

export function buildLinkUrl(
  settings: Settings,
  pagePath: string,
  recordId: string,
): string {
  const token = deriveToken(settings, recordId);
  return new URL(`${pagePath}/${token}`, settings.PUBLIC_URL).href;
}
