import { deletionRoutes } from '@orilla/contract/deletion';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { runIdempotent } from '../idempotency/runIdempotent';
import { createJobHandler } from '../jobs/job';
import { withLedger } from '../ledger/withLedger';
import { eraseDueHolders, eraseDueHoldersJob } from './eraseDueHolders';
import { forfeitRemainder } from './forfeitRemainder';
import { getDeletion } from './getDeletion';
import { requestDeletion } from './requestDeletion';
import { withdrawDeletion } from './withdrawDeletion';

export const deletionFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(api, deletionRoutes.getDeletion, ({ session }) =>
      getDeletion(context, session.profileId),
    );

    registerRoute(
      api,
      deletionRoutes.requestDeletion,
      async ({ session, body }) => {
        await requestDeletion(context, session, body?.confirmation);
        return getDeletion(context, session.profileId);
      },
    );

    registerRoute(api, deletionRoutes.withdrawDeletion, async ({ session }) => {
      await withLedger(context, [session.profileId], ledger =>
        withdrawDeletion(ledger, session),
      );
      return {};
    });

    registerRoute(api, deletionRoutes.forfeitRemainder, input =>
      runIdempotent(
        context,
        deletionRoutes.forfeitRemainder,
        input,
        async ledger => {
          const response = await forfeitRemainder(
            ledger,
            input.session.profileId,
            input.body,
          );
          return { response, transactionId: response.id };
        },
      ),
    );
  },
  jobHandlers: [createJobHandler(eraseDueHoldersJob, eraseDueHolders)],
};
