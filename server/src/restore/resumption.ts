import { ApiError } from '@orilla/contract/errors';
import { canResume } from '@orilla/contract/staff/restore';
import type { ApprovalKind } from '../approvals/ApprovalKind';
import { requestApproval } from '../approvals/requestApproval';
import { IS_RESTORE_ALERT } from '../chainAlerts/listAlerts';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { withTransaction } from '../database/withTransaction';
import type { StaffSession } from '../staff/StaffSession';
import { getResumeConditions } from './getResumeConditions';
import { CURRENT_FINGERPRINT, isOutgoingPaused } from './pause';

async function assertResumable(database: Database): Promise<void> {
  if (!(await isOutgoingPaused(database))) {
    throw new ApiError('conflict', 'Outgoing money is not paused');
  }
  if (!canResume(await getResumeConditions(database))) {
    throw new ApiError('conflict', 'The rails are not reconciled yet');
  }
}

export const resumptionApproval: ApprovalKind = {
  name: 'outgoing_resumption',
  getSummary: () => 'Resume outgoing money after the database restore',
  async applyAction({ database, now }) {
    await assertResumable(database);
    await database
      .updateTable('chainAlerts')
      .set({ resolvedAt: now })
      .where('resolvedAt', 'is', null)
      .where(IS_RESTORE_ALERT)
      .execute();
    await database
      .updateTable('databaseEpochs')
      .set({ resumedAt: now })
      .where('fingerprint', '=', CURRENT_FINGERPRINT)
      .execute();
  },
};

/** Returns the id of the pending approval. */
export function requestResumption(
  context: ServerContext,
  session: StaffSession,
): Promise<string> {
  return withTransaction(context, async transaction => {
    await assertResumable(transaction.database);
    return requestApproval(transaction, session, {
      kind: resumptionApproval,
      payload: {},
    });
  });
}
