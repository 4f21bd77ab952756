import type { Network } from '@orilla/contract/currency';
import { ApiError } from '@orilla/contract/errors';
import type { Database } from '../../database/tables';
import type { TransactionContext } from '../../database/withTransaction';
import { negateAmount } from '../../ledger/journal';
import { scheduleAttempt } from '../../outgoing/scheduleAttempt';
import { queueTransfer } from './sending/transferRecords';
import type { UnknownTransfer } from './tables';
import { toTokenUnits } from './tokenUnits';

/** Returns the open payouts, submitted or not, that an unknown transfer may already have paid. */
export async function listMatchingPayoutIds(
  database: Database,
  { recipient, currency, amount }: UnknownTransfer,
): Promise<string[]> {
  const pendingPayouts = database
    .selectFrom('payouts')
    .innerJoin('transactions', 'transactions.id', 'payouts.id')
    .innerJoin('beneficiaries', 'beneficiaries.id', 'payouts.beneficiaryId')
    .select('payouts.id')
    .where('transactions.status', '=', 'pending')
    .where('beneficiaries.accountRef', '=', recipient)
    .where('transactions.currency', '=', currency)
    .where('transactions.amount', '=', negateAmount(amount));
  // A return from suspense has only this row.
  const openTransfers = database
    .selectFrom('chainTransfers')
    .select('id')
    .where('isOpen', '=', true)
    .where('purpose', '=', 'payout')
    .where('recipient', '=', recipient)
    .where('asset', '=', currency)
    .where('units', '=', String(toTokenUnits(amount, currency)));
  const rows = await pendingPayouts.union(openTransfers).execute();
  return rows.map(row => row.id);
}

async function markPayoutPaid(
  transaction: TransactionContext,
  payoutId: string,
  network: Network,
  { hash, sender, recipient, currency, amount }: UnknownTransfer,
): Promise<void> {
  const units = toTokenUnits(amount, currency);
  await queueTransfer(
    { ...transaction, network },
    {
      id: payoutId,
      purpose: 'payout',
      sender,
      recipient,
      asset: currency,
      units,
    },
  );
  await transaction.database
    .updateTable('chainTransfers')
    .set({ status: 'completed', finalHash: hash })
    .where('id', '=', payoutId)
    .execute();
  await scheduleAttempt(transaction.database, payoutId);
}

/**
 * Closes an alert. If open payouts match its transfer, `paidPayoutId` must name the one that it
 * paid, which is then completed instead of being signed again.
 */
export async function resolveAlert(
  transaction: TransactionContext,
  alertId: string,
  paidPayoutId?: string,
): Promise<void> {
  const { database, clock } = transaction;
  const { network, details } = await database
    .updateTable('chainAlerts')
    .set({ resolvedAt: clock.now() })
    .where('id', '=', alertId)
    .where('resolvedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ApiError('conflict', 'This alert is not open'),
    );
  if (details.kind !== 'unknown_transfer') {
    return;
  }
  const payoutIds = await listMatchingPayoutIds(database, details);
  if (paidPayoutId && payoutIds.includes(paidPayoutId)) {
    await markPayoutPaid(transaction, paidPayoutId, network, details);
  } else if (paidPayoutId || payoutIds.length > 0) {
    throw new ApiError(
      'conflict',
      'Choose the matching payout that this transfer paid',
    );
  }
}
