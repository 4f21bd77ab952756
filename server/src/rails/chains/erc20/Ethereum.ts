import type { Stablecoin } from '@orilla/contract/currency';
import type { Address, PublicClient } from 'viem';

/** A JSON-RPC client, with the settings of the network behind it. */
export interface Ethereum {
  client: PublicClient;
  chainId: number;
  contracts: Record<Stablecoin, Address>;
  /** In wei. */
  maxGasPrice: bigint;
}
