import type { Confirmation, SessionTokens } from '@orilla/contract/auth';
import type { ServerContext } from '../context';
import { withTransaction } from '../database/withTransaction';
import { sendNotice } from '../notices/sendNotice';
import { recordSecurityEvent } from '../security/securityLog';
import { createSession } from './createSession';
import { verifyCode } from './oneTimeCodes';
import type { Session } from './Session';
import { requireProfileId } from './sessionGuards';
import { updateSession } from './updateSession';
import { verifyConfirmation } from './verifyConfirmation';

interface SignInRequest {
  email: string;
  code: string;
  deviceName?: string;
}

/** The holder is told before the PIN is proved, which also exposes a stolen mailbox. */
export async function startSignIn(
  context: ServerContext,
  { email, code, deviceName }: SignInRequest,
): Promise<SessionTokens> {
  await verifyCode(context, { purpose: 'sign_in', recipient: email }, code);
  const { profileId, ...tokens } = await createSession(context, {
    email,
    deviceName,
  });
  if (profileId) {
    await withTransaction(context, async transaction => {
      const kind = 'sign_in_started';
      await recordSecurityEvent(transaction, { profileId, deviceName }, kind);
      await sendNotice(transaction, profileId, { kind, deviceName });
    });
  }
  return tokens;
}

export async function confirmSession(
  context: ServerContext,
  session: Session,
  confirmation: Confirmation,
): Promise<void> {
  await verifyConfirmation(context, session, confirmation);
  if (session.stage === 'active') {
    return;
  }
  await updateSession(context.database, session.id, {
    stage: 'active',
    verifiedPhone: null,
  });
  await recordSecurityEvent(
    context,
    { ...session, profileId: requireProfileId(session) },
    'sign_in_completed',
  );
}
