import { reconciliationRoutes } from '@orilla/contract/staff/reconciliation';
import { secondsInHour } from 'date-fns/constants';
import { recordAudit } from '../audit/recordAudit';
import { consumeRateLimit } from '../auth/consumeRateLimit';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { createJobHandler } from '../jobs/job';
import { getReconciliation, listReconciliations } from './listReconciliations';
import { reconcileRails, reconcileRailsJob } from './reconcileRails';

/** Each run scans the whole ledger. */
const RUN_LIMIT = {
  name: 'reconciliation',
  maxCount: 60,
  windowSeconds: secondsInHour,
};

export const reconciliationFeature: Feature = {
  registerRoutes(api, context) {
    const { database } = context;
    registerRoute(api, reconciliationRoutes.listReconciliations, ({ query }) =>
      listReconciliations(database, query),
    );
    registerRoute(api, reconciliationRoutes.getReconciliation, ({ params }) =>
      getReconciliation(database, params.id),
    );
    registerRoute(
      api,
      reconciliationRoutes.createReconciliation,
      async ({ session }) => {
        await consumeRateLimit(context, {
          ...RUN_LIMIT,
          subject: session.staffId,
        });
        await recordAudit(context, session, {
          action: 'reconciliation_started',
        });
        return reconcileRails(context);
      },
    );
  },
  jobHandlers: [
    createJobHandler(reconcileRailsJob, async context => {
      await reconcileRails(context);
    }),
  ],
};
