import { ApiError } from '@orilla/contract/errors';
import { recordAudit } from '../../../audit/recordAudit';
import type { ServerContext } from '../../../context';
import { withTransaction } from '../../../database/withTransaction';
import type { StaffSession } from '../../../staff/StaffSession';
import { updateFile } from './fileRecords';
import { getFile } from './listFiles';

export async function markReviewed(
  context: ServerContext,
  session: StaffSession,
  id: string,
): Promise<void> {
  if (!(await getFile(context, id)).needsReview) {
    throw new ApiError('conflict', 'This file does not need a review');
  }
  await withTransaction(context, async transaction => {
    await updateFile(transaction.database, id, {
      reviewedAt: transaction.clock.now(),
    });
    await recordAudit(transaction, session, {
      action: 'bank_file_reviewed',
      targetId: id,
    });
  });
}
