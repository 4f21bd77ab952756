import type { ServicePaymentOutcome } from '@orilla/contract/partner/bills';

export interface Customer {
  billerId: string;
  customerRef: string;
}

export interface ServicePaymentRow {
  id: string;
  /** Set if the payment pays an invoice. */
  invoiceNumber: string | null;
  /** Decided on arrival, and reported once `isSettled`. */
  outcome: ServicePaymentOutcome;
  isSettled: boolean;
}

declare module '../../../server/src/database/tables' {
  interface Tables {
    'sandbox.servicePayments': ServicePaymentRow;
    'sandbox.surchargedCustomers': Customer;
  }
}
