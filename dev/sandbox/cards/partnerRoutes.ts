import {
  cardShippedEvent,
  partnerCardRoutes,
} from '@orilla/contract/partner/cards';
import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../../server/src/context';
import { PartnerRefusal } from '../../../server/src/rails/partner/PartnerClient';
import { enqueuePartnerEvent } from '../partner/partnerEvents';
import { registerPartnerRoute } from '../partner/registerPartnerRoute';
import { deriveCardSecrets } from './cardSecrets';

const SHIPPING_DELAY_SECONDS = 45;
const VALIDITY_YEARS = 4;

export function registerPartnerCardRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database, clock } = context;
  const { issueCard, cancelCard, getDetails, getPin } = partnerCardRoutes;

  async function getSecrets({
    params,
  }: {
    params: { id: string };
  }): Promise<ReturnType<typeof deriveCardSecrets>> {
    const card = await database
      .selectFrom('cards')
      .select(['id', 'program'])
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(() => new PartnerRefusal('card_not_found'));
    return deriveCardSecrets(card);
  }

  registerPartnerRoute(api, context, issueCard, async ({ body }) => {
    await enqueuePartnerEvent(
      database,
      cardShippedEvent,
      { cardId: body.id },
      SHIPPING_DELAY_SECONDS,
    );
    return {
      last4: deriveCardSecrets(body).number.slice(-4),
      expiry: format(addYears(clock.now(), VALIDITY_YEARS), 'MM/yy'),
    };
  });
  // The terminal keeps forwarding a cancelled card's payments, to show their decline.
  registerPartnerRoute(api, context, cancelCard, async () => ({}));
  registerPartnerRoute(api, context, getDetails, getSecrets);
  registerPartnerRoute(api, context, getPin, getSecrets);
}
