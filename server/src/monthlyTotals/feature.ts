import { monthlyTotalsRoutes } from '@orilla/contract/monthlyTotals';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { getMonthlyTotals } from './getMonthlyTotals';

export const monthlyTotalsFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(
      api,
      monthlyTotalsRoutes.getMonthlyTotals,
      ({ session, query }) =>
        getMonthlyTotals(context, session.profileId, query),
    );
  },
};
