import {
  partnerAccountSchema,
  partnerBalanceRoutes,
} from '@orilla/contract/partner/balances';
import type { Rails } from '../Rails';
import type { PartnerClient } from './PartnerClient';

export function createPartnerBalanceRails(
  partner: PartnerClient,
): Rails['balances'] {
  const rails: Rails['balances'] = {};
  for (const account of partnerAccountSchema.options) {
    rails[account] = {
      async listBalances() {
        const { items } = await partner.request(
          partnerBalanceRoutes.listBalances,
          { params: { account } },
        );
        return items;
      },
    };
  }
  return rails;
}
