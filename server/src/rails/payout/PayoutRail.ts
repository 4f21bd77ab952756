import type { Beneficiary } from '@orilla/contract/beneficiaries';
import type { Currency, Network } from '@orilla/contract/currency';
import type {
  EnquiryResult,
  SubmissionResult,
} from '../../outgoing/OutgoingKind';

export type PayoutRailName = 'SEPA' | 'AR' | 'PE' | Network;

export interface Payout {
  /** Our id for the payment, a UUID. */
  id: string;
  currency: Currency;
  /** Positive, with the currency's decimal places. */
  amount: string;
  /** The receipt's short code, for the payee's statement. */
  reference: string;
  senderName: string;
  payee: Pick<Beneficiary, 'kind' | 'name' | 'accountRef' | 'taxId'>;
}

/**
 * Both methods reject when the result is not known, and must time out by themselves. A rail that
 * learns an outcome later, from an event, a file or a block, passes it to `settleOutgoingPayment`.
 */
export interface PayoutRail {
  /** The canonical address that a chain pays from, which is refused as a payee. */
  senderAddress?: string;
  /**
   * Takes durable responsibility for `payout`, such as by adding it to the next file batch.
   * Repeated and concurrent calls with the same `payout.id` must pay once.
   */
  submit(payout: Payout): Promise<SubmissionResult>;
  enquire(payoutId: string): Promise<EnquiryResult>;
}
