import { createHmac, hash, hkdfSync, randomBytes } from 'node:crypto';
import type { Settings } from '../settings';

const KEY_BYTES = 32;

type KeySettings = Pick<Settings, 'SECRET_KEY'>;

/** Derives an independent 256-bit key for each `purpose`. */
export function deriveKey(settings: KeySettings, purpose: string): Buffer {
  return Buffer.from(
    hkdfSync('sha256', settings.SECRET_KEY, 'orilla', purpose, KEY_BYTES),
  );
}

/** For guessable values, such as codes and addresses, which a plain hash would not hide. */
export function computeKeyedHash(
  settings: KeySettings,
  purpose: string,
  values: string[],
): Buffer {
  return createHmac('sha256', deriveKey(settings, purpose))
    .update(JSON.stringify(values))
    .digest();
}

export function generateSecret(): string {
  return randomBytes(KEY_BYTES).toString('base64url');
}

/** For values of `generateSecret`, which are too long to guess. */
export function hashSecret(secret: string): Buffer {
  return hash('sha256', secret, 'buffer');
}
