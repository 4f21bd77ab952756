import { uuidv7 } from 'uuidv7';
import type { Database } from '../../../database/tables';
import type { SubmissionResult } from '../../../outgoing/OutgoingKind';
import type { ChainContext } from '../ChainContext';
import type { TransferOrder } from '../ChainNode';
import type { ChainTransferRow } from '../tables';

interface NewTransfer extends TransferOrder {
  id?: string;
  purpose: ChainTransferRow['purpose'];
  derivationIndex?: number;
}

/** Does nothing if the id is known, or a sweep or gas transfer between the addresses is open. */
export async function queueTransfer(
  {
    database,
    clock,
    network,
  }: Pick<ChainContext, 'database' | 'clock' | 'network'>,
  { id = uuidv7(), units, ...transfer }: NewTransfer,
): Promise<void> {
  await database
    .insertInto('chainTransfers')
    .values({
      ...transfer,
      id,
      network,
      units: String(units),
      createdAt: clock.now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Changes nothing and returns undefined if `transfer` was signed or closed since it was read. */
export function updateTransfer(
  database: Database,
  { id, attemptCount }: ChainTransferRow,
  changes: Partial<Omit<ChainTransferRow, 'isOpen'>>,
): Promise<ChainTransferRow | undefined> {
  return database
    .updateTable('chainTransfers')
    .set(changes)
    .where('id', '=', id)
    .where('attemptCount', '=', attemptCount)
    .where('isOpen', '=', true)
    .returningAll()
    .executeTakeFirst();
}

export function toTransferOrder({
  sender,
  recipient,
  asset,
  units,
}: ChainTransferRow): TransferOrder {
  return { sender, recipient, asset, units: BigInt(units) };
}

export function toPayoutResult({
  status,
  finalHash,
}: ChainTransferRow): SubmissionResult {
  switch (status) {
    case 'completed':
      return { status, externalRef: finalHash ?? undefined };
    case 'failed':
      return { status, reason: 'rejected_by_rail' };
    default:
      return { status: 'pending' };
  }
}
