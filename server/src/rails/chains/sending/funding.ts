import type { ChainContext } from '../ChainContext';
import type { Asset } from '../ChainNode';
import type { ChainTransferRow } from '../tables';
import { queueTransfer } from './transferRecords';

/** Fees can rise before the gas transfer is mined. */
const GAS_FUNDING_PERCENT = 125n;

function getCost(
  transfer: Pick<ChainTransferRow, 'asset' | 'units' | 'maxFee'>,
  asset: Asset,
): bigint {
  const units = transfer.asset === asset ? BigInt(transfer.units) : 0n;
  return asset === 'coin' ? units + BigInt(transfer.maxFee) : units;
}

/** Returns the sender's balance less what its other unmined transactions will spend. */
export async function getSpendableBalance(
  { database, network, node }: ChainContext,
  { id, sender }: ChainTransferRow,
  asset: Asset,
): Promise<bigint> {
  const unmined = await database
    .selectFrom('chainTransfers')
    .select(['asset', 'units', 'maxFee'])
    .where('network', '=', network)
    .where('isOpen', '=', true)
    .where('status', '=', 'signed')
    .where('sender', '=', sender)
    .where('id', '!=', id)
    .execute();
  return unmined.reduce(
    (balance, transfer) => balance - getCost(transfer, asset),
    await node.getBalance(sender, asset, 'latest'),
  );
}

export function logShortfall(
  { logger, network }: ChainContext,
  asset: Asset,
): void {
  logger.warn({ network, asset }, 'The hot wallet cannot cover a transfer');
}

/** Returns whether the sender can pay `maxFee`. A deposit address that cannot is sent gas. */
export async function ensureFeeFunds(
  context: ChainContext,
  transfer: ChainTransferRow,
  maxFee: bigint,
): Promise<boolean> {
  const balance = await getSpendableBalance(context, transfer, 'coin');
  if (balance >= getCost({ ...transfer, maxFee: String(maxFee) }, 'coin')) {
    return true;
  }
  if (transfer.purpose === 'sweep') {
    await queueTransfer(context, {
      purpose: 'gas',
      sender: context.keys.hotWalletAddress,
      recipient: transfer.sender,
      asset: 'coin',
      units: (maxFee * GAS_FUNDING_PERCENT) / 100n - balance,
    });
  } else {
    logShortfall(context, 'coin');
  }
  return false;
}
