import { randomUUID } from 'node:crypto';
import { ApiError } from '@orilla/contract/errors';
import { cardShippedEvent } from '@orilla/contract/partner/cards';
import type { FastifyInstance } from 'fastify';
import { listCardRows } from '../../../server/src/cards/cardRecords';
import type { ServerContext } from '../../../server/src/context';
import { registerRoute } from '../../../server/src/http/registerRoute';
import { getProfileId } from '../accounts/getProfileId';
import { deliverPartnerEvent } from '../partner/partnerEvents';
import { cardCalls } from './contract';
import { sendCardEvent } from './sendCardEvent';

const MAX_LISTED_PURCHASES = 3;

export function registerCardControlRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;

  registerRoute(api, cardCalls.listCards, async ({ query }) => {
    const cards = await listCardRows(
      database,
      await getProfileId(database, query.email),
    );
    return { items: cards.reverse() };
  });

  registerRoute(api, cardCalls.shipCard, async ({ params }) => {
    await deliverPartnerEvent(context, {
      id: randomUUID(),
      type: cardShippedEvent.type,
      data: { cardId: params.id },
    });
    return {};
  });

  registerRoute(api, cardCalls.listPurchases, async ({ params }) => ({
    items: await database
      .selectFrom('sandbox.cardPurchases')
      .selectAll()
      .where('cardId', '=', params.id)
      .orderBy('id', 'desc')
      .limit(MAX_LISTED_PURCHASES)
      .execute(),
  }));

  registerRoute(api, cardCalls.sendEvent, ({ params, body }) =>
    sendCardEvent(context, params.id, body),
  );

  registerRoute(api, cardCalls.repeatEvent, async ({ params }) => {
    const { lastEvent } = await database
      .selectFrom('sandbox.cardPurchases')
      .select('lastEvent')
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(
        () =>
          new ApiError('not_found', `Purchase "${params.id}" does not exist`),
      );
    await deliverPartnerEvent(context, lastEvent);
    return {};
  });
}
