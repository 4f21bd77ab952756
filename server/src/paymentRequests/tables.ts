import type { Currency, Network } from '@orilla/contract/currency';

export interface PaymentRequestRow {
  id: string;
  profileId: string;
  tokenHash: Buffer;
  currency: Currency;
  network: Network | null;
  amount: string;
  note: string | null;
  transactionId: string | null;
  createdAt: Date;
  expiresAt: Date;
  revokedAt: Date | null;
}

declare module '../database/tables' {
  interface Tables {
    paymentRequests: PaymentRequestRow;
  }
}
