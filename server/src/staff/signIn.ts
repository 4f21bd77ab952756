import { ApiError } from '@orilla/contract/errors';
import { recordAudit } from '../audit/recordAudit';
import { verifyCode } from '../auth/oneTimeCodes';
import type { ServerContext } from '../context';
import {
  withTransaction,
  type TransactionContext,
} from '../database/withTransaction';
import { lockMember, updateMember } from './memberRecords';
import {
  createStaffSession,
  endStaffSessions,
  findStaffSession,
} from './staffSessions';
import type { StaffMemberRow } from './tables';
import { findUnusedStep, MAX_TOTP_FAILURES } from './totp';

/** Returns the challenge. Only the owner of the mailbox learns whether it belongs to staff. */
export async function verifyEmailCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<string> {
  await verifyCode(
    context,
    { purpose: 'staff_sign_in', recipient: email },
    code,
  );
  const member = await context.database
    .selectFrom('staffMembers')
    .select('id')
    .where('email', '=', email)
    .where('isDisabled', '=', false)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError('forbidden', 'This address has no access to the console'),
    );
  return createStaffSession(context, member.id, 'challenge');
}

async function recordFailure(
  transaction: TransactionContext,
  member: StaffMemberRow,
): Promise<ApiError> {
  const totpFailureCount = member.totpFailureCount + 1;
  await updateMember(transaction.database, member.id, { totpFailureCount });
  await recordAudit(
    transaction,
    { staffId: member.id },
    { action: 'authenticator_code_refused' },
  );
  return new ApiError(
    'code_invalid',
    'The authenticator code is incorrect or was already used',
    {
      attemptsRemaining: MAX_TOTP_FAILURES - totpFailureCount,
    },
  );
}

/** Returns the token of a new active session. */
export async function verifyAuthenticatorCode(
  context: ServerContext,
  challengeToken: string,
  code: string,
): Promise<string> {
  const challenge = await findStaffSession(
    context,
    challengeToken,
    'challenge',
  );
  if (!challenge) {
    throw new ApiError('code_expired', 'The challenge has expired or was used');
  }

  // A wrong code is returned, not thrown, so that its count is committed.
  const outcome = await withTransaction(context, async transaction => {
    const { database, settings, clock } = transaction;
    const member = await lockMember(database, challenge.staffId);
    if (member.totpFailureCount >= MAX_TOTP_FAILURES) {
      throw new ApiError(
        'forbidden',
        'Too many wrong codes. Ask an admin to reset your authenticator',
      );
    }
    const step = findUnusedStep(settings, member, code, clock.now());
    if (step === null) {
      return recordFailure(transaction, member);
    }

    await updateMember(database, member.id, {
      lastTotpStep: step,
      totpFailureCount: 0,
      enrolmentTokenHash: null,
      lastSignInAt: clock.now(),
    });
    await endStaffSessions(database, { id: challenge.id });
    await recordAudit(transaction, challenge, { action: 'signed_in' });
    return createStaffSession(transaction, member.id, 'active');
  });
  if (outcome instanceof ApiError) {
    throw outcome;
  }
  return outcome;
}
