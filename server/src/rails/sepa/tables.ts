import type {
  BankFileStatus,
  FileResult,
  MessageType,
} from '@orilla/contract/staff/bankFiles';
import type {
  FailureReason,
  TransactionStatus,
} from '@orilla/contract/transactions';
import type { Generated, Selectable } from 'kysely';

export interface BankFileRow {
  id: string;
  name: string;
  messageType: MessageType | null;
  /** `not_approved` is derived from the file's approval. */
  status: Exclude<BankFileStatus, 'not_approved'>;
  content: Buffer | null;
  remoteVersion: string | null;
  approvalId: string | null;
  result: FileResult;
  problem: string | null;
  reviewedAt: Date | null;
  createdAt: Date;
}

interface SepaPayoutsTable {
  id: string;
  amount: string;
  instruction: Buffer | null;
  batchId: string | null;
  status: TransactionStatus;
  failureReason: FailureReason | null;
  externalRef: string | null;
  isDebited: Generated<boolean>;
}

export type SepaPayoutRow = Selectable<SepaPayoutsTable>;

interface SepaBookingsTable {
  key: string;
  entryKey: string;
  messageType: MessageType;
  isConfirmed: Generated<boolean>;
  amount: string;
  bookingDate: string | null;
  bankReference: string | null;
  fingerprint: Buffer;
  senderKey: Buffer | null;
}

declare module '../../database/tables' {
  interface Tables {
    bankFiles: BankFileRow;
    sepaPayouts: SepaPayoutsTable;
    sepaBookings: SepaBookingsTable;
    sepaBalances: { date: string; amount: string; fileId: string };
  }
}
