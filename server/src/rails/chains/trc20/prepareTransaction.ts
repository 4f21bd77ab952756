import type { Clock } from '../../../clock';
import type { Settings } from '../../../settings';
import type { Preparation, TransferOrder } from '../ChainNode';
import type { TronClient } from './createTronClient';
import {
  buildTokenTransfer,
  buildTrxTransfer,
  signContract,
  type TronContract,
} from './transactions';

const SUN_PER_TRX = 1_000_000;
const LIFETIME_MS = 120_000;
/** An upper bound on the bytes for which either kind of transfer is charged. */
const TRANSACTION_BYTES = 400n;
/** The energy that a popular contract needs changes every six hours. */
const ENERGY_MARGIN_PERCENT = 125n;

/** Assumes that the sender has staked nothing. Returns undefined if the call reverts. */
async function estimateFee(
  client: TronClient,
  contract: TronContract,
): Promise<bigint | undefined> {
  const prices = await client.getFeeParameters();
  const bandwidthFee = TRANSACTION_BYTES * prices.getTransactionFee;
  if (contract.type === 'TransferContract') {
    return bandwidthFee + prices.getCreateNewAccountFeeInSystemContract;
  }
  const { isReverted, energy } = await client.simulateCall(
    contract.value,
    'latest',
  );
  const energyFee =
    (energy * prices.getEnergyFee * ENERGY_MARGIN_PERCENT) / 100n;
  return isReverted ? undefined : bandwidthFee + energyFee;
}

export async function prepareTransaction(
  {
    client,
    settings,
    clock,
  }: { client: TronClient; settings: Settings; clock: Clock },
  order: TransferOrder,
): Promise<Preparation> {
  const isToken = order.asset !== 'coin';
  const contract = isToken
    ? buildTokenTransfer(settings.TRC20_USDT_CONTRACT, order)
    : buildTrxTransfer(order);
  const maxFee = await estimateFee(client, contract);
  if (maxFee === undefined) {
    return { status: 'rejected' };
  }
  const feeCap = settings.TRC20_MAX_FEE_TRX * SUN_PER_TRX;
  if (maxFee > feeCap) {
    return { status: 'above_fee_cap' };
  }
  return {
    status: 'ready',
    maxFee,
    async sign(privateKey) {
      const [solidHead, latestHead] = await Promise.all([
        client.getHead('final'),
        client.getHead('latest'),
      ]);
      const terms = {
        referenceBlockId: solidHead.id,
        // Gives different hashes to equal transfers that are signed within one block.
        timestamp: clock.now().getTime(),
        expiration: latestHead.timestamp + LIFETIME_MS,
        feeLimit: isToken ? feeCap : undefined,
      };
      return signContract(contract, terms, privateKey);
    },
  };
}
