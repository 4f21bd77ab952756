import { cardRoutes } from '@orilla/contract/cards';
import { getCardRow } from '../cards/cardRecords';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { createJobHandler } from '../jobs/job';
import { withLedger } from '../ledger/withLedger';
import { disputePayment } from './disputePayment';
import { expireHolds, expireHoldsJob } from './expireHolds';
import { listCardTransactions } from './readPayments';

export const cardPaymentsFeature: Feature = {
  registerRoutes(api, context) {
    const { database } = context;

    registerRoute(
      api,
      cardRoutes.listTransactions,
      async ({ session, params, query }) => {
        const card = await getCardRow(database, session.profileId, params.id);
        return listCardTransactions(database, card, query);
      },
    );

    registerRoute(
      api,
      cardRoutes.disputePayment,
      ({ session: { profileId }, params, body }) =>
        withLedger(context, [profileId], async ledger => ({
          ticketId: await disputePayment(
            ledger,
            profileId,
            params.id,
            body.message,
          ),
        })),
    );
  },
  jobHandlers: [createJobHandler(expireHoldsJob, expireHolds)],
};
