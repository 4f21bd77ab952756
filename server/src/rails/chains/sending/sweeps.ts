import { Decimal } from '@orilla/contract/amount';
import { subHours } from 'date-fns/subHours';
import type { ChainContext } from '../ChainContext';
import type { Preparation, TransferOrder } from '../ChainNode';
import type { ChainTransferRow } from '../tables';
import { toTokenAmount } from '../tokenUnits';
import { failTransfer } from './closeTransfer';
import { ensureFeeFunds } from './funding';
import { sendAttempt } from './sendAttempt';
import { queueTransfer, toTransferOrder } from './transferRecords';

const MAX_SWEEPS_PER_PASS = 5;
/** Bounds the fees of a failing sweep, and keeps a frozen address from blocking the others. */
const SWEEP_INTERVAL_HOURS = 1;

/** A sweep has a second fee cap: a share of what it moves, at one dollar a token. */
async function prepareSweep(
  { node, settings, coinUnitPriceUsd }: ChainContext,
  order: TransferOrder,
): Promise<Preparation> {
  const { sender, asset, units } = order;
  if (
    asset === 'coin' ||
    (await node.getBalance(sender, asset, 'latest')) < units
  ) {
    return { status: 'rejected' };
  }
  const prepared = await node.prepareTransaction(order);
  if (prepared.status !== 'ready') {
    return prepared;
  }
  const feeUsd = coinUnitPriceUsd.times(String(prepared.maxFee));
  const feeCapUsd = new Decimal(toTokenAmount(units, asset))
    .times(settings.SWEEP_MAX_FEE_PERCENT)
    .div('100');
  return feeUsd.lte(feeCapUsd) ? prepared : { status: 'above_fee_cap' };
}

function listLargestBalances({ database, clock, network }: ChainContext) {
  const cutoff = subHours(clock.now(), SWEEP_INTERVAL_HOURS);
  return database
    .selectFrom('unsweptBalances as balance')
    .innerJoin(
      'depositAddresses',
      'depositAddresses.address',
      'balance.address',
    )
    .select(['balance.address', 'currency', 'units', 'derivationIndex'])
    .where('balance.network', '=', network)
    .where('units', '>', '0')
    .where(eb => eb('lastSweepAt', 'is', null).or('lastSweepAt', '<=', cutoff))
    .orderBy('units', 'desc')
    .limit(MAX_SWEEPS_PER_PASS)
    .execute();
}

/** Queues transfers to the hot wallet for the largest balances that are worth their fee. */
export async function queueSweeps(context: ChainContext): Promise<void> {
  const { database, clock, network, keys } = context;
  const balances = await listLargestBalances(context);
  for (const { address, currency, units, derivationIndex } of balances) {
    const order = {
      sender: address,
      recipient: keys.hotWalletAddress,
      asset: currency,
      units: BigInt(units),
    };
    const { status } = await prepareSweep(context, order);
    if (status === 'above_fee_cap') {
      return;
    }
    if (status === 'ready') {
      await queueTransfer(context, {
        ...order,
        purpose: 'sweep',
        derivationIndex,
      });
    }
    await database
      .updateTable('unsweptBalances')
      .set({ lastSweepAt: clock.now() })
      .where(eb => eb.and({ network, address, currency }))
      .execute();
  }
}

/** Cancels a sweep that is no longer worth its fee; `queueSweeps` considers it again later. */
export async function sendSweep(
  context: ChainContext,
  transfer: ChainTransferRow,
): Promise<void> {
  const prepared = await prepareSweep(context, toTransferOrder(transfer));
  if (prepared.status !== 'ready') {
    await failTransfer(context, transfer);
  } else if (await ensureFeeFunds(context, transfer, prepared.maxFee)) {
    await sendAttempt(context, transfer, prepared);
  }
}
