import type { Currency } from '@orilla/contract/currency';
import type { TransactionType } from '@orilla/contract/transactions';

export interface DailyVolumeRow {
  utcDate: string;
  currency: Currency;
  type: TransactionType;
  transactionCount: number;
  /** Negative for money that left the wallets. */
  amount: string;
  measuredAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    dailyVolumes: DailyVolumeRow;
  }
}
