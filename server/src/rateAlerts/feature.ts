import { rateAlertRoutes } from '@orilla/contract/rateAlerts';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { createJobHandler } from '../jobs/job';
import { deleteAlert, listAlerts } from './alertRecords';
import { createAlert } from './createAlert';
import { fireAlerts, fireAlertsJob } from './fireAlerts';

export const rateAlertsFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(api, rateAlertRoutes.listAlerts, async ({ session }) => ({
      items: await listAlerts(context.database, session.profileId),
      nextCursor: null,
    }));
    registerRoute(api, rateAlertRoutes.createAlert, ({ session, body }) =>
      createAlert(context, session.profileId, body),
    );
    registerRoute(
      api,
      rateAlertRoutes.deleteAlert,
      async ({ session, params }) => {
        await deleteAlert(context.database, session.profileId, params.id);
        return {};
      },
    );
  },
  jobHandlers: [createJobHandler(fireAlertsJob, fireAlerts)],
};
