import type { MessageType } from '@orilla/contract/staff/bankFiles';
import { uuidv7 } from 'uuidv7';
import type { ApprovalKind } from '../../../approvals/ApprovalKind';
import { requestApproval } from '../../../approvals/requestApproval';
import type { ServerContext } from '../../../context';
import { withTransaction } from '../../../database/withTransaction';
import type { StaffSession } from '../../../staff/StaffSession';
import { toReference } from '../../../transactions/reference';
import { requireRail } from '../../requireRail';
import { readBankMessage } from '../iso20022/readBankMessage';
import { computeTotals } from './computeTotals';
import { insertFile, updateFile } from './fileRecords';
import { enqueueImport } from './importFile';

/** An uploaded file did not come from the bank's server, and a forged one would create money. */
export const importApproval: ApprovalKind<{
  fileId: string;
  messageType: MessageType;
}> = {
  name: 'bank_file_import',
  getSummary: ({ fileId, messageType }) =>
    `Import the uploaded ${messageType} bank file ${toReference(fileId)}`,
  async applyAction({ database }, { fileId }) {
    await updateFile(database, fileId, { status: 'queued' });
    await enqueueImport(database, fileId);
  },
};

/** Refuses a file that cannot be read, and stores any other for approval. Returns its id. */
export async function uploadFile(
  context: ServerContext,
  session: StaffSession,
  name: string,
  content: Buffer,
): Promise<string> {
  requireRail(context.rails.collectionAccount, 'bank files');
  const message = await readBankMessage(content);
  const { messageType } = message;
  const id = uuidv7();
  await withTransaction(context, async transaction => {
    const approvalId = await requestApproval(transaction, session, {
      kind: importApproval,
      payload: { fileId: id, messageType },
    });
    await insertFile(transaction, {
      id,
      name,
      messageType,
      status: 'awaiting_approval',
      content,
      approvalId,
      result: { totals: computeTotals(message), outcomeCounts: {} },
    });
  });
  return id;
}
