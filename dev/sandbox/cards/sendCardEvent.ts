import { Decimal } from '@orilla/contract/amount';
import { CARD_PROGRAMS } from '@orilla/contract/cardPrograms';
import { ApiError } from '@orilla/contract/errors';
import {
  cardDecisionSchema,
  purchaseEvents,
  type AmountMessage,
} from '@orilla/contract/partner/cards';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../../../server/src/context';
import type { Database } from '../../../server/src/database/tables';
import { assertStorableAmount } from '../../../server/src/ledger/amounts';
import {
  getLastKnownPrices,
  requirePrice,
} from '../../../server/src/rates/getPrices';
import { deliverPartnerEvent } from '../partner/partnerEvents';
import type { EventRequest, Purchase } from './contract';
import { MERCHANTS } from './merchants';
import { recordCardMovement } from './recordCardMovement';

/** Converts at the network's rates: Orilla's own prices, and fixed ones for other currencies. */
async function buildMessage(
  database: Database,
  cardId: string,
  request: EventRequest,
): Promise<AmountMessage> {
  const { program } = await database
    .selectFrom('cards')
    .select('program')
    .where('id', '=', cardId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Card "${cardId}" does not exist`),
    );
  const prices = await getLastKnownPrices(database);
  const unitsPerEuro = {
    EUR: '1',
    GBP: '0.85',
    JPY: '164',
    USD: '1.08',
    ARS: requirePrice(prices, 'ARS'),
    PEN: requirePrice(prices, 'PEN'),
  };
  const { name, country, categoryCode, channel, currency } =
    MERCHANTS[request.merchantId];
  const merchantAmount = new Decimal(request.amount).toFixed(
    currency === 'JPY' ? 0 : 2,
  );
  const billingCurrency = CARD_PROGRAMS[program].currency;
  const billingAmount = new Decimal(merchantAmount)
    .times(requirePrice(prices, billingCurrency))
    .div(unitsPerEuro[currency])
    .toFixed(2, Decimal.roundHalfUp);
  assertStorableAmount(billingAmount);
  return {
    id: uuidv7(),
    cardId,
    purchaseId: request.purchaseId ?? uuidv7(),
    merchant: { name, country, categoryCode },
    channel,
    merchantAmount,
    merchantCurrency: currency,
    billingAmount,
    billingCurrency,
  };
}

export async function sendCardEvent(
  context: ServerContext,
  cardId: string,
  request: EventRequest,
): Promise<Purchase> {
  const { kind, merchantId } = request;
  const message = await buildMessage(context.database, cardId, request);
  const lastEvent = {
    id: message.id,
    type: purchaseEvents[kind].type,
    data: message,
  };
  const decision = cardDecisionSchema.safeParse(
    await deliverPartnerEvent(context, lastEvent),
  ).data;
  const outcome = decision?.approved ? 'approved' : (decision?.reason ?? kind);
  if (!decision || decision.approved) {
    await recordCardMovement(context.database, kind, message);
  }

  return context.database
    .insertInto('sandbox.cardPurchases')
    .values({
      id: message.purchaseId,
      cardId,
      merchantId,
      amount: message.merchantAmount,
      lastEvent,
      outcome,
    })
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet({ lastEvent, outcome }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}
