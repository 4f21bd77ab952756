import type {
  CataloguePage,
  PartnerCustomer,
  ServicePayment,
} from '@orilla/contract/partner/bills';
import type { Carrier } from '@orilla/contract/topups';
import type {
  EnquiryResult,
  SubmissionResult,
} from '../../outgoing/OutgoingKind';

/** Pays bills and top-ups. `submit` and `enquire` behave as in `PayoutRail`. */
export interface BillRail {
  listBillers(cursor: string | undefined): Promise<CataloguePage>;
  listCarriers(): Promise<Carrier[]>;
  /** Rejects with `customer_not_found`, `biller_unavailable` or `rail_unavailable`. */
  getCustomer(
    partnerBillerId: string,
    customerRef: string,
  ): Promise<PartnerCustomer>;
  submit(payment: ServicePayment): Promise<SubmissionResult>;
  enquire(paymentId: string): Promise<EnquiryResult>;
}
