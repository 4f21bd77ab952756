import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ChainContext } from '../ChainContext';
import type { ChainHeads, ChainNode, ChainReceipt } from '../ChainNode';
import type { ChainAttemptRow, ChainTransferRow } from '../tables';
import { advanceEach } from './advanceEach';
import { completeTransfer, failTransfer } from './closeTransfer';
import { ensureFeeFunds } from './funding';
import { detectLostNonce } from './nonces';
import { sendAttempt } from './sendAttempt';
import { updateTransfer } from './transferRecords';

const FEE_BUMP_DELAY_SECONDS = 180;

async function findAnyReceipt(
  node: ChainNode,
  attempts: ChainAttemptRow[],
): Promise<ChainReceipt | undefined> {
  for (const { hash } of attempts) {
    const receipt = await node.findReceipt(hash);
    if (receipt) {
      return receipt;
    }
  }
  return undefined;
}

/** The log decides, since USDT's `transfer` returns nothing on Ethereum and false on TRON. */
function isDelivered(
  { asset, recipient }: ChainTransferRow,
  { isSuccessful, logs }: ChainReceipt,
): boolean {
  return (
    isSuccessful &&
    (asset === 'coin' ||
      logs.some(log => log.asset === asset && log.recipient === recipient))
  );
}

async function applyReceipt(
  context: ChainContext,
  transfer: ChainTransferRow,
  receipt: ChainReceipt,
  heads: ChainHeads,
): Promise<void> {
  if (receipt.blockNumber > heads.finalBlock) {
    await updateTransfer(context.database, transfer, { status: 'mined' });
  } else if (isDelivered(transfer, receipt)) {
    await completeTransfer(context, transfer, receipt.hash);
  } else {
    await failTransfer(context, transfer);
  }
}

/** A replacement has the same nonce, so at most one of a transfer's attempts is ever mined. */
async function resendTransfer(
  context: ChainContext,
  transfer: ChainTransferRow,
  { serialized, signedAt }: ChainAttemptRow,
): Promise<void> {
  const { node, clock } = context;
  const ageSeconds = differenceInSeconds(clock.now(), signedAt);
  if (node.nonces && ageSeconds >= FEE_BUMP_DELAY_SECONDS) {
    const prepared = await node.nonces.prepareReplacement(serialized);
    if (
      prepared.status === 'ready' &&
      (await ensureFeeFunds(context, transfer, prepared.maxFee))
    ) {
      return sendAttempt(context, transfer, prepared);
    }
  }
  await node.broadcastTransaction(serialized);
}

async function trackTransfer(
  context: ChainContext,
  transfer: ChainTransferRow,
  heads: ChainHeads,
): Promise<void> {
  const { database, node } = context;
  const attempts = await database
    .selectFrom('chainAttempts')
    .selectAll()
    .where('transferId', '=', transfer.id)
    .orderBy('attemptNumber', 'desc')
    .execute();
  const receipt = await findAnyReceipt(node, attempts);
  if (receipt) {
    return applyReceipt(context, transfer, receipt, heads);
  }
  const lastAttempt = attempts[0]!;
  // Only the final chain's time counts: no later block can include the transaction.
  const isExpired =
    lastAttempt.expiresAt !== null &&
    lastAttempt.expiresAt < heads.finalBlockTime;
  if (
    isExpired ||
    (await detectLostNonce(context, transfer, heads.finalBlock))
  ) {
    await updateTransfer(database, transfer, { status: 'queued', nonce: null });
    return;
  }
  if (transfer.status === 'mined') {
    // A reorganisation removed its block.
    await updateTransfer(database, transfer, { status: 'signed' });
  }
  await resendTransfer(context, transfer, lastAttempt);
}

/** `heads` must have been read before the call, so that no receipt is older than they are. */
export async function trackSentTransfers(
  context: ChainContext,
  heads: ChainHeads,
): Promise<void> {
  const transfers = await context.database
    .selectFrom('chainTransfers')
    .selectAll()
    .where('network', '=', context.network)
    .where('isOpen', '=', true)
    .where('status', '!=', 'queued')
    .orderBy('nonce')
    .execute();
  await advanceEach(context, transfers, transfer =>
    trackTransfer(context, transfer, heads),
  );
}
