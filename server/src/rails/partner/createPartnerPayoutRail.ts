import type { LocalCurrency } from '@orilla/contract/partner/common';
import { partnerPayoutRoutes } from '@orilla/contract/partner/payouts';
import type { Payout, PayoutRail } from '../payout/PayoutRail';
import { createPaymentMethods } from './createPaymentMethods';
import type { PartnerClient } from './PartnerClient';

export function createPartnerPayoutRail(
  partner: PartnerClient,
  currency: LocalCurrency,
): PayoutRail {
  return createPaymentMethods<Payout>({
    createPayment: ({ payee: { name, accountRef, taxId }, ...payout }) =>
      partner.request(partnerPayoutRoutes.createPayout, {
        body: { ...payout, currency, payee: { name, accountRef, taxId } },
      }),
    getPayment: id =>
      partner.request(partnerPayoutRoutes.getPayout, { params: { id } }),
    notFoundCode: 'payout_not_found',
  });
}
