import { partnerBalanceRoutes } from '@orilla/contract/partner/balances';
import type { Feature } from '../../../server/src/Feature';
import { registerPartnerRoute } from '../partner/registerPartnerRoute';
import { createBalanceStandIn } from './createBalanceStandIn';

export const balancesFeature: Feature = {
  registerRoutes(api, context) {
    registerPartnerRoute(
      api,
      context,
      partnerBalanceRoutes.listBalances,
      async ({ params }) => ({
        items: await createBalanceStandIn(params.account).listBalances(context),
      }),
    );
  },
};
