import { kycRoutes } from '@orilla/contract/kyc';
import { staffKycRoutes } from '@orilla/contract/staff/kyc';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import { registerUploadRoute } from '../http/registerUploadRoute';
import { claimNextCheck } from './claimNextCheck';
import { decideCheck } from './decideCheck';
import { getCheck, listChecks } from './listChecks';
import { submitCheck } from './submitCheck';

export function registerKycRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerUploadRoute(api, kycRoutes.submitCheck, ({ session, body, files }) =>
    submitCheck(context, session.profileId, body, files),
  );

  registerRoute(api, staffKycRoutes.listChecks, ({ query }) =>
    listChecks(context, query),
  );

  registerRoute(api, staffKycRoutes.getCheck, ({ params }) =>
    getCheck(context, params.id),
  );

  registerRoute(api, staffKycRoutes.claimNextCheck, async ({ session }) => ({
    checkId: await claimNextCheck(context, session),
  }));

  registerRoute(
    api,
    staffKycRoutes.decideCheck,
    async ({ session, params, body }) => {
      await decideCheck(context, session, params.id, body);
      return {};
    },
  );
}
