import { ApiError } from '@orilla/contract/errors';
import type { KycDecision } from '@orilla/contract/staff/kyc';
import { recordAudit } from '../audit/recordAudit';
import type { ServerContext } from '../context';
import { withLedger } from '../ledger/withLedger';
import { sendNotice } from '../notices/sendNotice';
import type { StaffSession } from '../staff/StaffSession';
import { copyStatusToProfile } from './copyStatusToProfile';
import { getCheck } from './listChecks';

export async function decideCheck(
  context: ServerContext,
  session: StaffSession,
  id: string,
  decision: KycDecision,
): Promise<void> {
  const { profileId } = await getCheck(context, id);

  await withLedger(context, [profileId], async ledger => {
    const check = await ledger.database
      .updateTable('kycChecks')
      .set({
        status: decision.status,
        rejectReason: decision.status === 'rejected' ? decision.reason : null,
        reviewedBy: session.staffId,
        reviewedAt: ledger.now,
      })
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .returningAll()
      .executeTakeFirstOrThrow(
        () => new ApiError('conflict', 'This check has already been decided'),
      );
    const outcome = `identity_${decision.status}` as const;
    await copyStatusToProfile(ledger, check);
    await sendNotice(ledger, profileId, { kind: outcome });
    await recordAudit(ledger, session, {
      action: outcome,
      profileId,
      targetId: id,
    });
  });
}
