import { ApiError } from '@orilla/contract/errors';
import type { ApprovalDecision } from '@orilla/contract/staff/approvals';
import { recordAudit } from '../audit/recordAudit';
import type { ServerContext } from '../context';
import { withLedger } from '../ledger/withLedger';
import { assertIndependent } from '../staff/sponsors';
import type { StaffSession } from '../staff/StaffSession';
import { getApprovalKind } from './kinds';
import { isPendingAt } from './listApprovals';

export async function decideApproval(
  context: ServerContext,
  session: StaffSession,
  id: string,
  decision: ApprovalDecision,
): Promise<void> {
  const { profileId, requesterId } = await context.database
    .selectFrom('approvals')
    .select(['profileId', 'requesterId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Approval "${id}" does not exist`),
    );
  if (decision === 'approved' && requesterId === session.staffId) {
    throw new ApiError(
      'forbidden',
      'Another staff member must approve your request',
    );
  }

  await withLedger(context, profileId ? [profileId] : [], async ledger => {
    const approval = await ledger.database
      .updateTable('approvals')
      .set({ decision, deciderId: session.staffId })
      .where('id', '=', id)
      .where(isPendingAt(ledger.now))
      .returningAll()
      .executeTakeFirstOrThrow(
        () =>
          new ApiError(
            'conflict',
            'This request has expired or was already decided',
          ),
      );
    if (decision === 'approved') {
      await assertIndependent(ledger.database, requesterId, session.staffId);
      const kind = getApprovalKind(approval.kind);
      await kind.applyAction(ledger, approval.payload, approval);
    }
    await recordAudit(ledger, session, {
      action: `${approval.kind}_${decision}`,
      profileId,
      targetId: id,
    });
  });
}
