import type { Decimal } from '@orilla/contract/amount';
import type { Network } from '@orilla/contract/currency';
import type { ChainNode } from './ChainNode';
import type { ChainKeys } from './createChainKeys';

export interface ChainRail {
  network: Network;
  keys: ChainKeys;
  /** The first block that can hold a transfer of ours. */
  startBlock: number;
  /** A rough price of one wei or sun, to weigh a sweep against its fee. */
  coinUnitPriceUsd: Decimal;
  /** Imports the network's library, which is too large to load in every process. */
  loadNode(): Promise<ChainNode>;
}
