import type { Stablecoin } from '@orilla/contract/currency';

/** `coin` is what the network charges its fees in: ETH or TRX. */
export type Asset = Stablecoin | 'coin';

export type Finality = 'final' | 'latest';

export interface ChainHeads {
  finalBlock: number;
  finalBlockTime: Date;
  latestBlock: number;
}

/** Both ends are included. */
export interface BlockRange {
  fromBlock: number;
  toBlock: number;
}

/** Addresses are canonical, and `units` counts the asset's smallest unit. */
export interface TransferOrder {
  sender: string;
  recipient: string;
  asset: Asset;
  units: bigint;
}

/** A `Transfer` event of a supported token. */
export interface TransferLog extends TransferOrder {
  asset: Stablecoin;
  hash: string;
  blockNumber: number;
}

export interface ChainReceipt {
  hash: string;
  blockNumber: number;
  isSuccessful: boolean;
  logs: TransferLog[];
}

export interface SignedTransaction {
  hash: string;
  serialized: string;
  /** Null if the transaction stays valid until its nonce is used. */
  expiresAt: Date | null;
}

export interface PreparedTransaction {
  status: 'ready';
  /** The coin units that the sender must hold for the fee. */
  maxFee: bigint;
  sign(privateKey: string, nonce: number | null): Promise<SignedTransaction>;
}

/** `rejected` means that the token's contract refused the transfer in a simulation. */
export type Preparation =
  PreparedTransaction | { status: 'rejected' } | { status: 'above_fee_cap' };

/** What differs between networks. Every method rejects when the node gives no valid answer. */
export interface ChainNode {
  /** The size of the ranges to pass to `listTransferLogs`. */
  blocksPerBatch: number;
  getHeads(): Promise<ChainHeads>;
  /** Returns everyone's transfers, in the chain's order. */
  listTransferLogs(
    range: BlockRange,
    finality: Finality,
  ): Promise<TransferLog[]>;
  findReceipt(hash: string): Promise<ChainReceipt | undefined>;
  getBalance(
    address: string,
    asset: Asset,
    finality: Finality,
  ): Promise<bigint>;
  prepareTransaction(order: TransferOrder): Promise<Preparation>;
  /** Also resolves if the node already has the transaction. */
  broadcastTransaction(serialized: string): Promise<void>;
  /** Absent on a network whose transactions expire instead. */
  nonces?: {
    /** Counts the transactions in the node's pool too. */
    getNextNonce(address: string): Promise<number>;
    getNextNonceAtBlock(address: string, blockNumber: number): Promise<number>;
    /** Prepares the same transaction with a higher fee. */
    prepareReplacement(serialized: string): Promise<Preparation>;
  };
}
