import { Decimal } from '@orilla/contract/amount';
import { NETWORKS, type Network } from '@orilla/contract/currency';
import type { RailDependencies } from '../../createContext';
import type { Rails } from '../Rails';
import type { ChainNode } from './ChainNode';
import type { ChainRail } from './ChainRail';
import { createChainBalanceRail } from './createChainBalanceRail';
import { createChainKeys } from './createChainKeys';
import { createChainPayoutRail } from './createChainPayoutRail';

type ChainRails = Required<
  Pick<Rails, 'chains' | 'depositAddresses' | 'payouts' | 'balances'>
>;

const UNITS_PER_COIN = { ERC20: '1e18', TRC20: '1e6' };

async function loadNode(
  { settings, clock }: RailDependencies,
  network: Network,
  url: string,
): Promise<ChainNode> {
  if (network === 'ERC20') {
    const { createEthereumNode } = await import('./erc20/createEthereumNode');
    return createEthereumNode(url, settings);
  }
  const { createTronNode } = await import('./trc20/createTronNode');
  return createTronNode(url, settings, clock);
}

function createChainRail(
  dependencies: RailDependencies,
  network: Network,
  url: string,
): ChainRail {
  const { settings } = dependencies;
  const xpub = settings[`${network}_XPUB`];
  const xprv = settings[`${network}_XPRV`];
  const startBlock = settings[`${network}_START_BLOCK`];
  if (!xpub || startBlock === undefined) {
    throw new Error(
      `Invalid settings: ${network}_NODE_URL requires ${network}_XPUB and ${network}_START_BLOCK`,
    );
  }
  if (!xprv && settings.PROCESS_ROLE !== 'api') {
    throw new Error(
      `Invalid settings: a worker with ${network}_NODE_URL requires ${network}_XPRV`,
    );
  }
  const coinPriceUsd = new Decimal(settings[`${network}_COIN_PRICE_USD`]);
  return {
    network,
    keys: createChainKeys(network, xpub, xprv),
    startBlock,
    coinUnitPriceUsd: coinPriceUsd.div(UNITS_PER_COIN[network]),
    loadNode: () => loadNode(dependencies, network, url),
  };
}

/** Returns the rails of each network that has a node in the settings. */
export function createChainRails(dependencies: RailDependencies): ChainRails {
  const rails: ChainRails = {
    chains: {},
    depositAddresses: {},
    payouts: {},
    balances: {},
  };
  for (const network of NETWORKS) {
    const url = dependencies.settings[`${network}_NODE_URL`];
    if (url) {
      const chain = createChainRail(dependencies, network, url);
      rails.chains[network] = chain;
      rails.depositAddresses[network] = chain.keys;
      rails.balances[network] = createChainBalanceRail(network);
      rails.payouts[network] = createChainPayoutRail(dependencies, chain);
    }
  }
  return rails;
}
