import { settleOutgoingPayment } from '../../../outgoing/settleOutgoingPayment';
import type { ChainContext } from '../ChainContext';
import type { ChainTransferRow } from '../tables';
import { toPayoutResult, updateTransfer } from './transferRecords';

/** After a crash between the two steps, the payment's next enquiry settles it. */
async function closeTransfer(
  context: ChainContext,
  transfer: ChainTransferRow,
  outcome: Pick<ChainTransferRow, 'status' | 'finalHash'>,
): Promise<void> {
  const closed = await updateTransfer(context.database, transfer, outcome);
  if (closed?.purpose !== 'payout') {
    return;
  }
  const result = toPayoutResult(closed);
  if (result.status !== 'pending') {
    await settleOutgoingPayment(context, closed.id, result);
  }
}

export function completeTransfer(
  context: ChainContext,
  transfer: ChainTransferRow,
  finalHash: string,
): Promise<void> {
  return closeTransfer(context, transfer, { status: 'completed', finalHash });
}

/** Only for a transfer that has no signed transaction which can still succeed. */
export function failTransfer(
  context: ChainContext,
  transfer: ChainTransferRow,
): Promise<void> {
  return closeTransfer(context, transfer, {
    status: 'failed',
    finalHash: null,
  });
}
