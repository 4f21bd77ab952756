import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { deriveKey } from '../auth/secrets';
import type { Settings } from '../settings';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export interface EncryptionScope {
  /** Each purpose, such as `identity-image`, has its own key. */
  purpose: string;
  /** Authenticated with the content, so a ciphertext copied to another record fails to decrypt. */
  recordId: string;
}

/** Returns the nonce, the ciphertext and the authentication tag, concatenated. */
export function encryptBytes(
  settings: Pick<Settings, 'SECRET_KEY'>,
  { purpose, recordId }: EncryptionScope,
  plaintext: Uint8Array,
): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(settings, purpose), nonce);
  cipher.setAAD(Buffer.from(recordId));
  return Buffer.concat([
    nonce,
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

/** Throws if `encrypted` was modified, or was encrypted with another key or scope. */
export function decryptBytes(
  settings: Pick<Settings, 'SECRET_KEY'>,
  { purpose, recordId }: EncryptionScope,
  encrypted: Buffer,
): Buffer {
  const decipher = createDecipheriv(
    ALGORITHM,
    deriveKey(settings, purpose),
    encrypted.subarray(0, NONCE_BYTES),
    { authTagLength: TAG_BYTES },
  );
  decipher.setAAD(Buffer.from(recordId));
  decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(encrypted.subarray(NONCE_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]);
}
