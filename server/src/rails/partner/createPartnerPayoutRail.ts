import type { LocalCurrency } from '@orilla/contract/partner/common';
import { partnerPayoutRoutes } from '@orilla/contract/partner/payouts';
import type { PayoutRail } from '../payout/PayoutRail';
import { isPartnerRefusal, type PartnerClient } from './PartnerClient';

export function createPartnerPayoutRail(
  partner: PartnerClient,
  currency: LocalCurrency,
): PayoutRail {
  const getPayout = (id: string) =>
    partner.request(partnerPayoutRoutes.getPayout, { params: { id } });

  return {
    async submit({ payee: { name, accountRef, taxId }, ...payout }) {
      try {
        return await partner.request(partnerPayoutRoutes.createPayout, {
          body: { ...payout, currency, payee: { name, accountRef, taxId } },
        });
      } catch (error) {
        if (isPartnerRefusal(error, 'duplicate')) {
          return getPayout(payout.id);
        }
        throw error;
      }
    },
    async enquire(payoutId) {
      try {
        return await getPayout(payoutId);
      } catch (error) {
        if (isPartnerRefusal(error, 'payout_not_found')) {
          return { status: 'unknown' };
        }
        throw error;
      }
    },
  };
}
