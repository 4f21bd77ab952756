import { cardRoutes, type Card } from '@orilla/contract/cards';
import type { Route } from '@orilla/contract/route';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import type { IdempotentRequest } from '../idempotency/idempotencyKeys';
import { runIdempotent } from '../idempotency/runIdempotent';
import { getAccount } from '../ledger/account';
import type { Ledger } from '../ledger/withLedger';
import { getCardRow, toCard } from './cardRecords';
import { listOffers } from './offers';
import { orderCard, replaceCard } from './orderCard';
import { syncCard } from './syncCard';
import type { CardRow } from './tables';

/** Stores only the card's id with the idempotency key, and responds with its current state. */
async function runOrder(
  context: ServerContext,
  route: Route,
  request: IdempotentRequest,
  createCard: (ledger: Ledger) => Promise<CardRow>,
): Promise<Card> {
  const { profileId } = request.session;
  const { id } = await runIdempotent(context, route, request, async ledger => {
    const card = await createCard(ledger);
    return { response: { id: card.id }, transactionId: null };
  });
  try {
    await syncCard(context, { id, profileId });
  } catch (error) {
    context.logger.warn(
      { err: error, cardId: id },
      'Card issuing is left to its job',
    );
  }
  return toCard(context, await getCardRow(context.database, profileId, id));
}

export function registerCardOrderRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database, clock } = context;

  registerRoute(api, cardRoutes.listOffers, async ({ session }) => {
    const account = await getAccount(
      { database, now: clock.now() },
      session.profileId,
    );
    return { items: await listOffers(database, account), nextCursor: null };
  });

  registerRoute(api, cardRoutes.orderCard, input =>
    runOrder(context, cardRoutes.orderCard, input, ledger =>
      orderCard(ledger, input.session.profileId, input.body),
    ),
  );

  registerRoute(api, cardRoutes.replaceCard, input =>
    runOrder(context, cardRoutes.replaceCard, input, async ledger => {
      const { session, params, body } = input;
      const card = await getCardRow(
        ledger.database,
        session.profileId,
        params.id,
      );
      return replaceCard(ledger, card, body.deliveryAddress);
    }),
  );
}
