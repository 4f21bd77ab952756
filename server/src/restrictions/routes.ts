import { restrictionRoutes as routes } from '@orilla/contract/staff/restrictions';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import { withLedger } from '../ledger/withLedger';
import { freezeWallets, unfreezeWallets } from './freezes';
import { listRestrictions } from './listRestrictions';
import {
  endMaintenance,
  startMaintenance,
  updateMaintenance,
} from './maintenance';
import { withHolderLedger } from './withHolderLedger';

export function registerRestrictionRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(api, routes.listRestrictions, ({ query }) =>
    listRestrictions(context, query),
  );

  registerRoute(api, routes.startMaintenance, ({ session, body }) =>
    withHolderLedger(context, body.profileId, ledger =>
      startMaintenance(ledger, session, body),
    ),
  );

  registerRoute(
    api,
    routes.updateMaintenance,
    async ({ session, params, body }) => {
      await withLedger(context, [], ledger =>
        updateMaintenance(ledger, session, params.id, body),
      );
      return {};
    },
  );

  registerRoute(api, routes.endMaintenance, async ({ session, params }) => {
    await withLedger(context, [], ledger =>
      endMaintenance(ledger, session, params.id),
    );
    return {};
  });

  registerRoute(
    api,
    routes.freezeWallets,
    async ({ session, params, body }) => {
      await withHolderLedger(context, params.id, ledger =>
        freezeWallets(ledger, session, params.id, body),
      );
      return {};
    },
  );

  registerRoute(
    api,
    routes.unfreezeWallets,
    async ({ session, params, body }) => {
      await withHolderLedger(context, params.id, ledger =>
        unfreezeWallets(ledger, session, params.id, body.currencies),
      );
      return {};
    },
  );
}
