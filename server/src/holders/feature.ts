import { holderRoutes } from '@orilla/contract/staff/holders';
import { recordAudit } from '../audit/recordAudit';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { listTransactions } from '../transactions/listTransactions';
import { correctDetails } from './correctDetails';
import { getHolder, getHolderReceipt } from './getHolder';
import { searchHolders } from './searchHolders';

export const holdersFeature: Feature = {
  registerRoutes(api, context) {
    const { database } = context;

    registerRoute(api, holderRoutes.searchHolders, ({ query }) =>
      searchHolders(database, query),
    );

    registerRoute(api, holderRoutes.getHolder, async ({ params, session }) => {
      const holder = await getHolder(context, params.id);
      await recordAudit(context, session, {
        action: 'holder_viewed',
        profileId: holder.id,
      });
      return holder;
    });

    registerRoute(
      api,
      holderRoutes.correctDetails,
      async ({ params, body, session }) => {
        await correctDetails(context, session, params.id, body);
        return {};
      },
    );

    registerRoute(api, holderRoutes.listTransactions, ({ query }) =>
      listTransactions(database, query.profileId, query),
    );

    registerRoute(api, holderRoutes.getReceipt, async ({ params, session }) => {
      const receipt = await getHolderReceipt(database, params.id);
      await recordAudit(context, session, {
        action: 'transaction_viewed',
        profileId: receipt.profileId,
        targetId: receipt.id,
      });
      return receipt;
    });
  },
};
