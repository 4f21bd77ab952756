export interface PayoutRow {
  id: string;
  profileId: string;
  beneficiaryId: string;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    payouts: PayoutRow;
  }
}
