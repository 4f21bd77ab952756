import { ApiError } from '@orilla/contract/errors';
import {
  partnerBillRoutes,
  type ServicePayment,
} from '@orilla/contract/partner/bills';
import type { BillRail } from '../bills/BillRail';
import { createPaymentMethods } from './createPaymentMethods';
import { PartnerRefusal, type PartnerClient } from './PartnerClient';

function toEnquiryError({ code, message }: PartnerRefusal): ApiError {
  return code === 'customer_not_found'
    ? new ApiError(code, 'The biller has no customer with this "customerRef"')
    : new ApiError('biller_unavailable', message);
}

export function createPartnerBillRail(partner: PartnerClient): BillRail {
  return {
    listBillers: cursor =>
      partner.request(partnerBillRoutes.listBillers, { query: { cursor } }),
    listCarriers: async () =>
      (await partner.request(partnerBillRoutes.listCarriers, {})).items,
    async getCustomer(billerId, customerRef) {
      try {
        return await partner.request(partnerBillRoutes.getCustomer, {
          body: { billerId, customerRef },
        });
      } catch (error) {
        throw error instanceof PartnerRefusal ? toEnquiryError(error) : error;
      }
    },
    ...createPaymentMethods<ServicePayment>({
      createPayment: body =>
        partner.request(partnerBillRoutes.createPayment, { body }),
      getPayment: id =>
        partner.request(partnerBillRoutes.getPayment, { params: { id } }),
      notFoundCode: 'payment_not_found',
    }),
  };
}
