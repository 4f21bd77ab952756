import type { Generated, Selectable } from 'kysely';

interface BillPaymentsTable {
  id: string;
  profileId: string;
  billerId: string;
  customerRef: string;
  amount: string;
  invoiceNumber: string | null;
  partnerInvoiceId: string | null;
  partnerInvoiceExpiresAt: Date | null;
  isVoided: Generated<boolean>;
}

export type BillPaymentRow = Selectable<BillPaymentsTable>;

interface SavedBillRow {
  id: string;
  profileId: string;
  billerId: string;
  customerRef: string;
  nickname: string | null;
}

declare module '../database/tables' {
  interface Tables {
    billPayments: BillPaymentsTable;
    savedBills: SavedBillRow;
  }
}
