import type { Generated, Selectable } from 'kysely';
import type { OutgoingKindName } from './kinds';

/** `conflict`: the rail reported both that the payment completed and that it failed. */
export type PaymentFlag = 'overdue' | 'conflict';

export interface OutgoingPaymentsTable {
  id: string;
  profileId: string;
  kind: OutgoingKindName;
  rail: string;
  attemptCount: Generated<number>;
  submittedAt: Date | null;
  expectedAt: Date;
  flag: PaymentFlag | null;
}

export type OutgoingPaymentRow = Selectable<OutgoingPaymentsTable>;

export interface OutgoingPaymentEventRow {
  id: string;
  paymentId: string;
  type:
    | 'submitted'
    | 'resubmitted'
    | 'unanswered'
    | 'completed'
    | 'failed'
    | 'reversed'
    | PaymentFlag;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    outgoingPayments: OutgoingPaymentsTable;
    outgoingPaymentEvents: OutgoingPaymentEventRow;
  }
}
