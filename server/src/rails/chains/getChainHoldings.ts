import {
  STABLECOIN_NETWORKS,
  STABLECOINS,
  type Network,
  type Stablecoin,
} from '@orilla/contract/currency';
import type { ServerContext } from '../../context';
import { loadChainContext, type ChainContext } from './ChainContext';
import { toTokenAmount } from './tokenUnits';

export interface ChainHolding {
  currency: Stablecoin;
  /** As the node reports it for its final block. */
  hotWalletBalance: string;
  /** On all deposit addresses, summed from the final transfers that the scanner has read. */
  unsweptBalance: string;
  totalBalance: string;
}

async function getHolding(
  { database, network, keys, node }: ChainContext,
  currency: Stablecoin,
): Promise<ChainHolding> {
  const hotWalletUnits = await node.getBalance(
    keys.hotWalletAddress,
    currency,
    'final',
  );
  const { sum } = await database
    .selectFrom('unsweptBalances')
    .select(({ fn }) => fn.sum<string | null>('units').as('sum'))
    .where('network', '=', network)
    .where('currency', '=', currency)
    .executeTakeFirstOrThrow();
  const unsweptUnits = BigInt(sum ?? 0);
  return {
    currency,
    hotWalletBalance: toTokenAmount(hotWalletUnits, currency),
    unsweptBalance: toTokenAmount(unsweptUnits, currency),
    totalBalance: toTokenAmount(hotWalletUnits + unsweptUnits, currency),
  };
}

/**
 * Returns the tokens that we hold on `network`, to reconcile with the account `rail:<network>`.
 * The two differ by any hot wallet transfer that became final since the last poll.
 */
export async function getChainHoldings(
  serverContext: ServerContext,
  network: Network,
): Promise<ChainHolding[]> {
  const context = await loadChainContext(serverContext, network);
  const currencies = STABLECOINS.filter(currency =>
    STABLECOIN_NETWORKS[currency].includes(network),
  );
  return Promise.all(currencies.map(currency => getHolding(context, currency)));
}
