import { chainAlertRoutes } from '@orilla/contract/staff/chainAlerts';
import { requestApproval } from '../approvals/requestApproval';
import { withTransaction } from '../database/withTransaction';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { alertApproval } from './alertApproval';
import { getOpenAlert, listOpenAlerts } from './listAlerts';

export const chainAlertsFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(api, chainAlertRoutes.listAlerts, async () => ({
      items: await listOpenAlerts(context.database),
    }));
    registerRoute(
      api,
      chainAlertRoutes.requestResolution,
      ({ session, params, body }) =>
        withTransaction(context, async transaction => {
          const { id, network, sender, transfer } = await getOpenAlert(
            transaction.database,
            params.id,
          );
          const subject = transfer?.hash ?? sender;
          const approvalId = await requestApproval(transaction, session, {
            kind: alertApproval,
            payload: { ...body, alertId: id, network, subject },
          });
          return { approvalId };
        }),
    );
  },
};
