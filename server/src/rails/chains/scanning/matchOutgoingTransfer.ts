import { raiseAlert } from '../alerts';
import type { ChainContext } from '../ChainContext';
import type { Finality } from '../ChainNode';
import { completeTransfer } from '../sending/closeTransfer';
import { toTokenAmount } from '../tokenUnits';
import type { OwnTransfer } from './listOwnTransfers';

/**
 * Finds our record of tokens that left an address of ours. Every transaction is recorded before
 * it is broadcast, so a missing record means a restored database or another user of the key.
 */
export async function matchOutgoingTransfer(
  context: ChainContext,
  { key, hash, sender, recipient, asset, units }: OwnTransfer,
  finality: Finality,
): Promise<void> {
  const transfer = await context.database
    .selectFrom('chainAttempts')
    .innerJoin('chainTransfers', 'chainTransfers.id', 'transferId')
    .selectAll('chainTransfers')
    .where('hash', '=', hash)
    .executeTakeFirst();
  if (!transfer) {
    await raiseAlert(context, key, {
      kind: 'unknown_transfer',
      hash,
      sender,
      recipient,
      currency: asset,
      amount: toTokenAmount(units, asset),
    });
  } else if (finality === 'final') {
    await completeTransfer(context, transfer, hash);
  }
}
