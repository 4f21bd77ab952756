import { amountSchema } from '@orilla/contract/amount';
import { emailSchema } from '@orilla/contract/auth';
import { cardSchema } from '@orilla/contract/cards';
import { emptySchema, idParamsSchema, idSchema } from '@orilla/contract/common';
import {
  purchaseEvents,
  type PurchaseEventKind,
} from '@orilla/contract/partner/cards';
import { defineRoute } from '@orilla/contract/route';
import { z } from 'zod';
import { MERCHANT_IDS } from './merchants';

const cardSummarySchema = cardSchema.pick({
  id: true,
  program: true,
  status: true,
  last4: true,
});

const eventRequestSchema = z.object({
  kind: z
    .enum(Object.keys(purchaseEvents) as PurchaseEventKind[])
    .default('authorization'),
  merchantId: z.enum(MERCHANT_IDS).default('supermarket'),
  /** In the merchant's currency. */
  amount: amountSchema,
  /** Without it, the event starts a purchase. */
  purchaseId: idSchema.optional(),
});
export type EventRequest = z.infer<typeof eventRequestSchema>;

const purchaseSchema = z.object({
  id: idSchema,
  merchantId: z.enum(MERCHANT_IDS),
  amount: z.string(),
  /** Of the last event: `approved`, a decline reason, or the kind of an event that is not decided. */
  outcome: z.string(),
  lastEvent: z.object({ type: z.string() }),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const cardCalls = {
  listCards: defineRoute({
    method: 'GET',
    path: '/cards',
    summary: "List a holder's cards, newest first",
    access: 'public',
    query: z.object({ email: emailSchema }),
    response: z.object({ items: z.array(cardSummarySchema) }),
  }),
  shipCard: defineRoute({
    method: 'POST',
    path: '/cards/:id/ship',
    summary: 'Ship an ordered card now',
    access: 'public',
    params: idParamsSchema,
    response: emptySchema,
  }),
  listPurchases: defineRoute({
    method: 'GET',
    path: '/cards/:id/purchases',
    summary: "List a card's latest purchases",
    access: 'public',
    params: idParamsSchema,
    response: z.object({ items: z.array(purchaseSchema) }),
  }),
  sendEvent: defineRoute({
    method: 'POST',
    path: '/cards/:id/events',
    summary:
      'Send an event of a terminal or a cash machine, and wait for its outcome',
    access: 'public',
    params: idParamsSchema,
    body: eventRequestSchema,
    response: purchaseSchema,
  }),
  repeatEvent: defineRoute({
    method: 'POST',
    path: '/card-purchases/:id/repeat',
    summary: "Send a purchase's last event again",
    access: 'public',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
