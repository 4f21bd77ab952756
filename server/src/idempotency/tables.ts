export interface IdempotencyKeyRow {
  profileId: string;
  key: string;
  fingerprint: string | null;
  /** Null for a cancelled key. */
  responseJson: string | null;
  transactionId: string | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    idempotencyKeys: IdempotencyKeyRow;
  }
}
