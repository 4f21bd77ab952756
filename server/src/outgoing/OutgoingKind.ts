import type { FailureReason } from '@orilla/contract/transactions';
import type { ServerContext } from '../context';
import type { TransactionRow } from '../ledger/tables';
import type { Ledger } from '../ledger/withLedger';
import type { OutgoingPaymentRow } from './tables';

/** `failed` means that the payment can no longer happen; `reversed`, that it was paid and came back. */
export type PaymentOutcome =
  | { status: 'completed'; externalRef?: string }
  | { status: 'failed' | 'reversed'; reason: FailureReason };

export type SubmissionResult = PaymentOutcome | { status: 'pending' };

/** `unknown` means that the rail has no record of the id, so the payment is submitted again. */
export type EnquiryResult = SubmissionResult | { status: 'unknown' };

/** What differs between kinds of outgoing payment. `submit` and `enquire` behave as in `PayoutRail`. */
export interface OutgoingKind {
  submit(
    context: ServerContext,
    payment: OutgoingPaymentRow,
  ): Promise<SubmissionResult>;
  enquire(
    context: ServerContext,
    payment: OutgoingPaymentRow,
  ): Promise<EnquiryResult>;
  /** Runs in the database transaction that completes, fails or reverses `transaction`. */
  onSettled?(ledger: Ledger, transaction: TransactionRow): Promise<void>;
}
