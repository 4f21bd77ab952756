export interface InstantTransferRow {
  id: string;
  profileId: string;
  recipientProfileId: string;
  creditTransactionId: string;
  usernameId: string;
}

declare module '../database/tables' {
  interface Tables {
    instantTransfers: InstantTransferRow;
  }
}
