import type { ChainContext } from '../ChainContext';
import type { ChainTransferRow } from '../tables';
import { advanceEach } from './advanceEach';
import { failTransfer } from './closeTransfer';
import { ensureFeeFunds, getSpendableBalance, logShortfall } from './funding';
import { sendAttempt } from './sendAttempt';
import { sendSweep } from './sweeps';
import { toTransferOrder } from './transferRecords';

const MAX_TRANSFERS_PER_PASS = 100;

/** Leaves the transfer queued while the hot wallet is short or fees are above the cap. */
async function sendFromHotWallet(
  context: ChainContext,
  transfer: ChainTransferRow,
): Promise<void> {
  const order = toTransferOrder(transfer);
  if (
    (await getSpendableBalance(context, transfer, order.asset)) < order.units
  ) {
    return logShortfall(context, order.asset);
  }
  const prepared = await context.node.prepareTransaction(order);
  if (prepared.status === 'rejected') {
    return failTransfer(context, transfer);
  }
  if (
    prepared.status === 'ready' &&
    (await ensureFeeFunds(context, transfer, prepared.maxFee))
  ) {
    await sendAttempt(context, transfer, prepared);
  }
}

export async function sendQueuedTransfers(
  context: ChainContext,
): Promise<void> {
  const transfers = await context.database
    .selectFrom('chainTransfers')
    .selectAll()
    .where('network', '=', context.network)
    .where('isOpen', '=', true)
    .where('status', '=', 'queued')
    // Staff may have settled a payout by hand while it was queued.
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('transactions')
            .select('id')
            .whereRef('transactions.id', '=', 'chainTransfers.id')
            .where('transactions.status', '!=', 'pending'),
        ),
      ),
    )
    // Payouts that wait for tokens must not starve the sweeps that supply them.
    .orderBy(eb => eb('purpose', '=', 'payout'))
    .orderBy('id')
    .limit(MAX_TRANSFERS_PER_PASS)
    .execute();
  await advanceEach(context, transfers, transfer =>
    transfer.purpose === 'sweep'
      ? sendSweep(context, transfer)
      : sendFromHotWallet(context, transfer),
  );
}
