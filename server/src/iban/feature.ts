import { ibanRoutes } from '@orilla/contract/iban';
import { staffKycRoutes } from '@orilla/contract/staff/kyc';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { createJobHandler } from '../jobs/job';
import { submitIbanClosure, submitIbanClosureJob } from './closeIban';
import { findLatestIban } from './findLatestIban';
import { requestIban } from './requestIban';
import { submitIban, submitIbanJob } from './submitIban';

export const ibanFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(api, ibanRoutes.getIban, async ({ session }) => ({
      iban: await findLatestIban(context.database, session.profileId),
    }));
    registerRoute(api, ibanRoutes.requestIban, ({ session, body }) =>
      requestIban(context, session.profileId, body),
    );
    registerRoute(api, staffKycRoutes.getHolderIban, async ({ params }) => ({
      iban: await findLatestIban(context.database, params.id),
    }));
  },
  jobHandlers: [
    createJobHandler(submitIbanJob, submitIban),
    createJobHandler(submitIbanClosureJob, submitIbanClosure),
  ],
};
