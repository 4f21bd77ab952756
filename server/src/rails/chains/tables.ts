import type { Network, Stablecoin } from '@orilla/contract/currency';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Asset, SignedTransaction } from './ChainNode';

export interface ChainCursorRow {
  network: Network;
  finalBlock: number;
  sightedBlock: number;
}

interface ChainSightingRow {
  network: Network;
  key: string;
  blockNumber: number;
}

interface UnsweptBalanceRow {
  network: Network;
  address: string;
  currency: Stablecoin;
  units: string;
  lastSweepAt: Date | null;
}

interface ChainTransfersTable {
  id: string;
  network: Network;
  purpose: 'payout' | 'sweep' | 'gas';
  sender: string;
  derivationIndex: number | null;
  recipient: string;
  asset: Asset;
  units: string;
  status: Generated<'queued' | 'signed' | 'mined' | 'completed' | 'failed'>;
  isOpen: GeneratedAlways<boolean>;
  attemptCount: Generated<number>;
  nonce: number | null;
  maxFee: Generated<string>;
  finalHash: string | null;
  createdAt: Date;
}

export type ChainTransferRow = Selectable<ChainTransfersTable>;

export interface ChainAttemptRow extends SignedTransaction {
  transferId: string;
  attemptNumber: number;
  signedAt: Date;
}

export interface UnknownTransfer {
  kind: 'unknown_transfer';
  hash: string;
  sender: string;
  recipient: string;
  currency: Stablecoin;
  amount: string;
}

export type ChainAlertDetails =
  | UnknownTransfer
  | { kind: 'unknown_nonce'; sender: string; nextNonce: number }
  | { kind: 'restored_backup' };

export interface ChainAlertRow {
  id: string;
  network: Network;
  key: string;
  details: ChainAlertDetails;
  createdAt: Date;
  resolvedAt: Date | null;
}

declare module '../../database/tables' {
  interface Tables {
    chainCursors: ChainCursorRow;
    chainSightings: ChainSightingRow;
    unsweptBalances: UnsweptBalanceRow;
    chainTransfers: ChainTransfersTable;
    chainAttempts: ChainAttemptRow;
    chainAlerts: ChainAlertRow;
  }
}
