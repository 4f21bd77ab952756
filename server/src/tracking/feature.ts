import { emptySchema } from '@orilla/contract/common';
import { trackingRoutes as routes } from '@orilla/contract/tracking';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { createJobHandler, type Job } from '../jobs/job';
import {
  ensureTrackingLink,
  purgeExpiredLinks,
  revokeTrackingLinks,
} from './trackingLinks';
import { registerTrackingPage } from './trackingPage';

const purgeLinksJob: Job = {
  name: 'purge_tracking_links',
  payloadSchema: emptySchema,
  schedule: '25 * * * *',
};

export const trackingFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(
      api,
      routes.ensureTrackingLink,
      async ({ session, params }) => ({
        url: await ensureTrackingLink(context, session.profileId, params.id),
      }),
    );

    registerRoute(
      api,
      routes.revokeTrackingLink,
      async ({ session, params }) => {
        await revokeTrackingLinks(context.database, {
          profileId: session.profileId,
          transactionId: params.id,
        });
        return {};
      },
    );

    registerTrackingPage(api, context);
  },
  jobHandlers: [createJobHandler(purgeLinksJob, purgeExpiredLinks)],
};
