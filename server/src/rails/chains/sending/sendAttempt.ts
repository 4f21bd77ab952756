import { hasOpenAlert } from '../alerts';
import type { ChainContext } from '../ChainContext';
import type { PreparedTransaction } from '../ChainNode';
import type { ChainTransferRow } from '../tables';
import { getNextNonce } from './nonces';
import { updateTransfer } from './transferRecords';

/**
 * Signs, commits the signed transaction, and only then broadcasts it. Of two workers that sign the
 * same transfer or take the same nonce, one commits; the other's signature never leaves its process.
 */
export async function sendAttempt(
  context: ChainContext,
  transfer: ChainTransferRow,
  prepared: PreparedTransaction,
): Promise<void> {
  const { keys, node, clock } = context;
  const nonce =
    transfer.nonce ?? (await getNextNonce(context, transfer.sender));
  if (await hasOpenAlert(context)) {
    return;
  }
  const signed = await prepared.sign(
    keys.derivePrivateKey(transfer.derivationIndex),
    nonce,
  );
  const attemptNumber = transfer.attemptCount + 1;
  const isRecorded = await context.database
    .transaction()
    .execute(async database => {
      const updated = await updateTransfer(database, transfer, {
        status: 'signed',
        attemptCount: attemptNumber,
        nonce,
        maxFee: String(prepared.maxFee),
      });
      if (!updated) {
        return false;
      }
      await database
        .insertInto('chainAttempts')
        .values({
          ...signed,
          transferId: transfer.id,
          attemptNumber,
          signedAt: clock.now(),
        })
        .execute();
      return true;
    });
  if (isRecorded) {
    await node.broadcastTransaction(signed.serialized);
  }
}
