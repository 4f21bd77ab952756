import { restoreRoutes } from '@orilla/contract/staff/restore';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { getResumeConditions } from './getResumeConditions';
import { isOutgoingPaused } from './pause';
import { requestResumption } from './resumption';

export const restoreFeature: Feature = {
  registerRoutes(api, context) {
    const { database } = context;
    registerRoute(api, restoreRoutes.getPause, async () => {
      const isPaused = await isOutgoingPaused(database);
      return isPaused
        ? { isPaused, conditions: await getResumeConditions(database) }
        : { isPaused };
    });
    registerRoute(
      api,
      restoreRoutes.requestResumption,
      async ({ session }) => ({
        approvalId: await requestResumption(context, session),
      }),
    );
  },
};
