import type { Currency } from '@orilla/contract/currency';
import type {
  FailureReason,
  TransactionStatus,
  TransactionType,
} from '@orilla/contract/transactions';

/** The operator's side of a journal. A `rail:` account is negative by what that rail holds for us. */
export type HouseAccount =
  | `rail:${string}`
  | 'exchange'
  | 'queued_deposits'
  | 'suspense'
  | 'adjustments';

export interface TransactionRow {
  id: string;
  profileId: string;
  walletId: string;
  type: TransactionType;
  currency: Currency;
  status: TransactionStatus;
  /** Negative for money that leaves the wallet. */
  amount: string;
  /** What this transaction holds in its wallet. Zero unless it is pending. */
  heldAmount: string;
  unverifiedValue: string | null;
  queued: boolean;
  failureReason: FailureReason | null;
  counterparty: string | null;
  externalRef: string | null;
  exchangeId: string | null;
  createdAt: Date;
  updatedAt: Date;
  completedAt: Date | null;
}

export interface JournalEntryRow {
  journalId: string;
  entryIndex: number;
  profileId: string | null;
  transactionId: string | null;
  walletId: string | null;
  houseAccount: HouseAccount | null;
  currency: Currency;
  amount: string;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    transactions: TransactionRow;
    journalEntries: JournalEntryRow;
  }
}
