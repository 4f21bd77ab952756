import { approvalRoutes } from '@orilla/contract/staff/approvals';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { decideApproval } from './decideApproval';
import { listApprovals } from './listApprovals';

export const approvalsFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(api, approvalRoutes.listApprovals, ({ query }) =>
      listApprovals(context, query),
    );
    registerRoute(
      api,
      approvalRoutes.decideApproval,
      async ({ session, params, body }) => {
        await decideApproval(context, session, params.id, body.decision);
        return {};
      },
    );
  },
};
