import type { FailureReason } from '@orilla/contract/transactions';
import { getTransactionRow } from '../../../ledger/posting';
import type { Ledger } from '../../../ledger/withLedger';
import type { PaymentOutcome } from '../../../outgoing/OutgoingKind';
import { applyPaymentOutcome } from '../../../outgoing/settleOutgoingPayment';
import type { SepaPayout } from './payoutRecords';
import { confirmBatch } from './sendBatches';

/** By ISO external status or return reason code. */
const FAILURE_REASONS = new Map<string | undefined, FailureReason>([
  ['AC01', 'account_not_found'],
  ['AC03', 'account_not_found'],
  ['AC04', 'account_closed'],
  ['AC07', 'account_closed'],
  ['AC06', 'rejected_by_recipient'],
  ['AG01', 'rejected_by_recipient'],
  ['MS02', 'rejected_by_recipient'],
]);

const PREVIOUS_STATUSES: Record<
  PaymentOutcome['status'],
  SepaPayout['status'][]
> = {
  completed: ['pending'],
  failed: ['pending'],
  reversed: ['pending', 'completed'],
};

export function toFailureReason(reasonCode: string | undefined): FailureReason {
  return FAILURE_REASONS.get(reasonCode) ?? 'rejected_by_rail';
}

/** Applies the bank's report to the rail's record and, if there is one, to the holder's payment. */
export async function settlePayout(
  ledger: Ledger,
  { id, batchId }: SepaPayout,
  outcome: PaymentOutcome,
): Promise<void> {
  const { database } = ledger;
  await database
    .updateTable('sepaPayouts')
    .set({ status: outcome.status, instruction: null })
    .set(
      outcome.status === 'completed'
        ? { externalRef: outcome.externalRef ?? null }
        : { failureReason: outcome.reason },
    )
    .where('id', '=', id)
    .where('status', 'in', PREVIOUS_STATUSES[outcome.status])
    .execute();
  if (batchId) {
    await confirmBatch(database, batchId);
  }

  const payment = await database
    .selectFrom('outgoingPayments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (payment) {
    const transaction = await getTransactionRow(ledger, id);
    await applyPaymentOutcome(ledger, { payment, transaction }, outcome);
  }
}
