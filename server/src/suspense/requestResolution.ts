import { ApiError } from '@orilla/contract/errors';
import type { Resolution } from '@orilla/contract/staff/suspense';
import { requestApproval } from '../approvals/requestApproval';
import type { ServerContext } from '../context';
import { withTransaction } from '../database/withTransaction';
import { assertHolderExists } from '../holders/assertHolderExists';
import type { StaffSession } from '../staff/StaffSession';
import { getItem } from './listItems';
import { resolutionApproval } from './resolutionApproval';
import { requireReturnRail } from './returnItem';
import { lockHeldItem, updateItem } from './suspenseRecords';

/** Returns the id of the pending approval. */
export function requestResolution(
  context: ServerContext,
  session: StaffSession,
  itemId: string,
  resolution: Resolution,
): Promise<string> {
  return withTransaction(context, async transaction => {
    const { database } = transaction;
    const { rail, currency, amount, senderAccount } = await lockHeldItem(
      database,
      itemId,
    );
    if ((await getItem(transaction, itemId)).isAwaitingApproval) {
      throw new ApiError(
        'conflict',
        'Another request for this money is waiting for approval',
      );
    }
    if (resolution.action === 'return') {
      if (!senderAccount) {
        throw new ApiError('conflict', 'The sender’s account is not known');
      }
      requireReturnRail(context.rails, rail);
    }
    const profileId =
      resolution.action === 'assign' ? resolution.profileId : undefined;
    if (profileId) {
      await assertHolderExists(database, profileId);
    }

    const approvalId = await requestApproval(transaction, session, {
      kind: resolutionApproval,
      payload: { ...resolution, itemId, rail, currency, amount },
      profileId,
    });
    await updateItem(database, itemId, { approvalId });
    return approvalId;
  });
}
