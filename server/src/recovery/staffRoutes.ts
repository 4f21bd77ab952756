import { staffRecoveryRoutes } from '@orilla/contract/staff/recoveries';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import { approveRecovery } from './approveRecovery';
import { getRecovery, listRecoveries } from './listRecoveries';
import { withLockedRecovery } from './recoveryRecords';
import { rejectRecovery } from './rejectRecovery';

export function registerStaffRecoveryRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(api, staffRecoveryRoutes.listRecoveries, ({ query }) =>
    listRecoveries(context.database, query),
  );

  registerRoute(api, staffRecoveryRoutes.getRecovery, ({ params }) =>
    getRecovery(context.database, params.id),
  );

  registerRoute(
    api,
    staffRecoveryRoutes.approveRecovery,
    async ({ session, params }) => {
      await withLockedRecovery(context, params.id, (ledger, recovery) =>
        approveRecovery(ledger, session, recovery),
      );
      return {};
    },
  );

  registerRoute(
    api,
    staffRecoveryRoutes.rejectRecovery,
    async ({ session, params }) => {
      await withLockedRecovery(context, params.id, (ledger, recovery) =>
        rejectRecovery(ledger, session, recovery),
      );
      return {};
    },
  );
}
