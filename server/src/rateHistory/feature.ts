import { rateHistoryRoutes } from '@orilla/contract/rateHistory';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { getRateHistory } from './getRateHistory';

export const rateHistoryFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(api, rateHistoryRoutes.getRateHistory, ({ query }) =>
      getRateHistory(context, query),
    );
  },
};
