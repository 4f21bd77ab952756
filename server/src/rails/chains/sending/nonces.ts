import { raiseAlert } from '../alerts';
import type { ChainContext } from '../ChainContext';
import type { ChainTransferRow } from '../tables';

function raiseNonceAlert(
  context: ChainContext,
  sender: string,
  nextNonce: number,
): Promise<void> {
  return raiseAlert(context, `${sender}:${nextNonce}`, {
    kind: 'unknown_nonce',
    sender,
    nextNonce,
  });
}

/** Raises an alert if the network has seen a nonce of `sender` that the database has not. */
export async function getNextNonce(
  context: ChainContext,
  sender: string,
): Promise<number | null> {
  const { database, network, node } = context;
  if (!node.nonces) {
    return null;
  }
  // The node is asked first: whatever another worker has broadcast by then is already recorded.
  const networkNonce = await node.nonces.getNextNonce(sender);
  const { lastNonce } = await database
    .selectFrom('chainTransfers')
    .select(({ fn }) => fn.max('nonce').as('lastNonce'))
    .where('network', '=', network)
    .where('sender', '=', sender)
    .executeTakeFirstOrThrow();
  const recordedNonce = lastNonce === null ? 0 : lastNonce + 1;
  if (networkNonce > recordedNonce) {
    await raiseNonceAlert(context, sender, networkNonce);
  }
  return Math.max(networkNonce, recordedNonce);
}

/**
 * For a transfer without a receipt: returns whether another transaction had used its nonce by
 * `finalBlock`, and raises an alert if so.
 */
export async function detectLostNonce(
  context: ChainContext,
  { sender, nonce }: ChainTransferRow,
  finalBlock: number,
): Promise<boolean> {
  const { nonces } = context.node;
  if (!nonces || nonce === null) {
    return false;
  }
  const nextNonce = await nonces.getNextNonceAtBlock(sender, finalBlock);
  if (nextNonce <= nonce) {
    return false;
  }
  await raiseNonceAlert(context, sender, nextNonce);
  return true;
}
