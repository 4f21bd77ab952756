import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { selectPageById } from '../database/pagination';
import { registerRoute } from '../http/registerRoute';
import { checkPayee } from './checkPayee';
import { getBeneficiary, selectBeneficiaries } from './getBeneficiary';
import { saveBeneficiary } from './saveBeneficiary';
import { updateBeneficiary } from './updateBeneficiary';

export function registerBeneficiaryRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database, clock } = context;

  registerRoute(
    api,
    beneficiaryRoutes.listBeneficiaries,
    ({ session, query }) => {
      const rows = selectBeneficiaries(database, session.profileId);
      return selectPageById(
        query.currency ? rows.where('currency', '=', query.currency) : rows,
        'id',
        query,
      );
    },
  );

  registerRoute(api, beneficiaryRoutes.createBeneficiary, ({ session, body }) =>
    saveBeneficiary(context, session.profileId, body),
  );

  registerRoute(
    api,
    beneficiaryRoutes.renameBeneficiary,
    ({ session, params, body }) =>
      updateBeneficiary(database, session.profileId, params.id, body),
  );

  registerRoute(
    api,
    beneficiaryRoutes.deleteBeneficiary,
    async ({ session, params }) => {
      await updateBeneficiary(database, session.profileId, params.id, {
        removedAt: clock.now(),
      });
      return {};
    },
  );

  registerRoute(
    api,
    beneficiaryRoutes.checkPayee,
    async ({ session, params }) =>
      checkPayee(
        context,
        await getBeneficiary(database, session.profileId, params.id),
      ),
  );
}
