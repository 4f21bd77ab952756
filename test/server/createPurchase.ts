import { randomUUID } from 'node:crypto';
import { CARD_PROGRAMS } from '@orilla/contract/cardPrograms';
import type { Card } from '@orilla/contract/cards';
import {
  purchaseEvents,
  type AmountMessage,
  type PurchaseEventKind,
} from '@orilla/contract/partner/cards';
import { MERCHANT } from './railFixtures';

export interface TestEvent {
  id: string;
  type: string;
  data: object;
}

/** Returns a builder of the events of one new purchase. */
export function createPurchase(
  card: Card,
  details: Partial<AmountMessage> = {},
) {
  const purchaseId = randomUUID();
  const { currency } = CARD_PROGRAMS[card.program];
  return (kind: PurchaseEventKind, amount = '0'): TestEvent => ({
    id: randomUUID(),
    type: purchaseEvents[kind].type,
    data: {
      id: randomUUID(),
      cardId: card.id,
      purchaseId,
      merchant: MERCHANT,
      channel: 'in_store',
      merchantAmount: amount,
      merchantCurrency: currency,
      billingAmount: amount,
      billingCurrency: currency,
      ...details,
    },
  });
}
