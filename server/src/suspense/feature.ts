import { suspenseRoutes } from '@orilla/contract/staff/suspense';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { createJobHandler } from '../jobs/job';
import { getItem, listItems } from './listItems';
import {
  purgeSenderDetails,
  purgeSenderDetailsJob,
} from './purgeSenderDetails';
import { requestResolution } from './requestResolution';
import { advanceReturn, advanceReturnJob } from './returnItem';

export const suspenseFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(api, suspenseRoutes.listItems, ({ query }) =>
      listItems(context, query),
    );
    registerRoute(api, suspenseRoutes.getItem, ({ params }) =>
      getItem(context, params.id),
    );
    registerRoute(
      api,
      suspenseRoutes.requestResolution,
      async ({ session, params, body }) => ({
        approvalId: await requestResolution(context, session, params.id, body),
      }),
    );
  },
  jobHandlers: [
    createJobHandler(advanceReturnJob, advanceReturn),
    createJobHandler(purgeSenderDetailsJob, purgeSenderDetails),
  ],
};
