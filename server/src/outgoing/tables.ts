import type {
  PaymentEvent,
  PaymentFlag,
} from '@orilla/contract/staff/stuckPayments';
import type { Generated, Selectable } from 'kysely';
import type { OutgoingKindName } from './kinds';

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
  type: PaymentEvent['type'];
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    outgoingPayments: OutgoingPaymentsTable;
    outgoingPaymentEvents: OutgoingPaymentEventRow;
  }
}
