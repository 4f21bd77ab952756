export interface IncomingDepositRow {
  rail: string;
  key: string;
  profileId: string | null;
  transactionId: string | null;
}

declare module '../database/tables' {
  interface Tables {
    incomingDeposits: IncomingDepositRow;
  }
}
