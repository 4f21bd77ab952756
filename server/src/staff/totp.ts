import { Secret, TOTP } from 'otpauth';
import { decryptBytes, encryptBytes } from '../encryption/encryption';
import type { Settings } from '../settings';
import type { StaffMemberRow } from './tables';

export const MAX_TOTP_FAILURES = 10;

const ENCRYPTION_PURPOSE = 'staff-totp';

export function generateEncryptedTotpSecret(
  settings: Settings,
  staffId: string,
): Buffer {
  return encryptBytes(
    settings,
    { purpose: ENCRYPTION_PURPOSE, recordId: staffId },
    new Secret().bytes,
  );
}

export function getTotp(settings: Settings, member: StaffMemberRow): TOTP {
  const secret = decryptBytes(
    settings,
    { purpose: ENCRYPTION_PURPOSE, recordId: member.id },
    member.encryptedTotpSecret,
  );
  return new TOTP({
    issuer: 'Orilla',
    label: member.email,
    secret: Secret.fromHex(secret.toString('hex')),
  });
}

/** Returns the time step of `code`, or null if the code is wrong or its step has been used. */
export function findUnusedStep(
  settings: Settings,
  member: StaffMemberRow,
  code: string,
  now: Date,
): number | null {
  const totp = getTotp(settings, member);
  const timestamp = now.getTime();
  const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
  if (stepOffset === null) {
    return null;
  }
  const step = totp.counter({ timestamp }) + stepOffset;
  return step > member.lastTotpStep ? step : null;
}
