import type { Confirmation } from '@orilla/contract/auth';
import type { ServerContext } from '../context';
import { verifyDeviceSecret } from './deviceSecrets';
import type { Session } from './Session';
import { verifyPin } from './verifyPin';

/**
 * Throws `pin_invalid`, `pin_locked` or `device_secret_invalid` unless `confirmation` is valid.
 * Call it outside any transaction: it locks the profile row and commits failed attempts.
 */
export function verifyConfirmation(
  context: ServerContext,
  session: Session,
  confirmation: Confirmation,
): Promise<void> {
  return 'pin' in confirmation
    ? verifyPin(context, session, confirmation.pin)
    : verifyDeviceSecret(context, session.id, confirmation.deviceSecret);
}
