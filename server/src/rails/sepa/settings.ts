import { parseIban } from '@orilla/contract/accounts/iban';
import { createLineSchema } from '@orilla/contract/common';
import { z } from 'zod';
import { normalizeAccount } from './iso20022/values';

export const sepaSettingsSchema = z.object({
  SEPA_ACCOUNT_NAME: createLineSchema(70),
  SEPA_IBAN: z
    .string()
    .overwrite(normalizeAccount)
    .refine(iban => parseIban(iban).status === 'valid', 'Expected a SEPA IBAN'),
  SEPA_BIC: z
    .string()
    .regex(/^[A-Z\d]{4}[A-Z]{2}[A-Z\d]{2}([A-Z\d]{3})?$/, 'Expected a BIC'),
  SEPA_SFTP_URL: z
    .url()
    .regex(/^sftp:\/\/[^:@/]+@[^/]+\/?$/, 'Expected sftp://user@host[:port]'),
  SEPA_SFTP_PRIVATE_KEY: z.string().includes('PRIVATE KEY'),
  SEPA_SFTP_HOST_KEY: z
    .string()
    .trim()
    .regex(
      /^(ssh-ed25519|ssh-rsa|ecdsa-sha2-nistp(256|384|521)) AAAA\S+/,
      'Expected a public key such as "ssh-ed25519 AAAA…"',
    ),
  SEPA_UPLOAD_DIRECTORY: z.string().min(1),
  SEPA_DOWNLOAD_DIRECTORY: z.string().min(1),
});
