import type {
  ServicePayment,
  ServicePaymentOutcome,
} from '@orilla/contract/partner/bills';

export interface Customer {
  billerId: string;
  customerRef: string;
}

export interface ServicePaymentRow extends Omit<ServicePayment, 'service'> {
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
