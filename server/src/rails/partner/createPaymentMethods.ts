import type {
  EnquiryResult,
  SubmissionResult,
} from '../../outgoing/OutgoingKind';
import { isPartnerRefusal } from './PartnerClient';

interface PaymentRequests<Payment> {
  createPayment(payment: Payment): Promise<SubmissionResult>;
  getPayment(id: string): Promise<SubmissionResult>;
  /** The code with which `getPayment` is refused for an unknown id. */
  notFoundCode: string;
}

interface PaymentMethods<Payment> {
  submit(payment: Payment): Promise<SubmissionResult>;
  enquire(id: string): Promise<EnquiryResult>;
}

/** Builds a rail's `submit` and `enquire` from the partner's two requests for that kind of payment. */
export function createPaymentMethods<Payment extends { id: string }>({
  createPayment,
  getPayment,
  notFoundCode,
}: PaymentRequests<Payment>): PaymentMethods<Payment> {
  return {
    async submit(payment) {
      try {
        return await createPayment(payment);
      } catch (error) {
        if (isPartnerRefusal(error, 'duplicate')) {
          return getPayment(payment.id);
        }
        throw error;
      }
    },
    async enquire(id) {
      try {
        return await getPayment(id);
      } catch (error) {
        if (isPartnerRefusal(error, notFoundCode)) {
          return { status: 'unknown' };
        }
        throw error;
      }
    },
  };
}
