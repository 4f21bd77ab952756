import { instantTransferRoutes as routes } from '@orilla/contract/instantTransfers';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { runIdempotent } from '../idempotency/runIdempotent';
import { createInstantTransfer } from './createInstantTransfer';
import { listRecentRecipients } from './listRecentRecipients';

export const instantTransfersFeature: Feature = {
  registerRoutes(api, context) {
    const { database } = context;

    registerRoute(api, routes.createInstantTransfer, async input => {
      const { session, body } = input;
      // An unknown recipient is refused under the locks, after a repeat has got its stored response.
      const owner = await database
        .selectFrom('usernames')
        .select('profileId')
        .where('id', '=', body.recipientId)
        .executeTakeFirst();
      return runIdempotent(
        context,
        routes.createInstantTransfer,
        input,
        async ledger => {
          const response = await createInstantTransfer(
            ledger,
            session.profileId,
            body,
          );
          return { response, transactionId: response.id };
        },
        owner?.profileId ? [owner.profileId] : [],
      );
    });

    registerRoute(api, routes.listRecentRecipients, async ({ session }) => ({
      items: await listRecentRecipients(database, session.profileId),
      nextCursor: null,
    }));
  },
};
