import { z } from 'zod';
import { MAX_INTEGER_DIGITS } from '../amount';
import {
  cardChannelSchema,
  declineReasonSchema,
  merchantSchema,
} from '../cardPayments';
import { cardProgramSchema } from '../cardPrograms';
import {
  cardDetailsSchema,
  cardPinSchema,
  deliveryAddressSchema,
} from '../cards';
import { emptySchema, idParamsSchema, idSchema } from '../common';
import { currencySchema } from '../currency';
import { defineEndpoint } from '../route';
import { partnerIdSchema, partyNameSchema } from './common';
import { definePartnerEvent } from './event';

const cardIssueRequestSchema = z.object({
  id: idSchema,
  program: cardProgramSchema,
  holderName: partyNameSchema,
  deliveryAddress: deliveryAddressSchema,
});
export type CardIssueRequest = z.infer<typeof cardIssueRequestSchema>;

const issuedCardSchema = z.object({
  last4: z.string().regex(/^\d{4}$/),
  expiry: z.string().regex(/^(0[1-9]|1[0-2])\/\d\d$/),
});
export type IssuedCard = z.infer<typeof issuedCardSchema>;

export const partnerCardRoutes = {
  issueCard: defineEndpoint({
    method: 'POST',
    path: '/cards',
    summary: 'Issue and mail a card. A repeated id returns the same card',
    body: cardIssueRequestSchema,
    response: issuedCardSchema,
  }),
  cancelCard: defineEndpoint({
    method: 'DELETE',
    path: '/cards/:id',
    summary: 'Cancel a card permanently',
    params: idParamsSchema,
    response: emptySchema,
  }),
  getDetails: defineEndpoint({
    method: 'GET',
    path: '/cards/:id/details',
    summary: "Read a card's number and CVV",
    params: idParamsSchema,
    response: cardDetailsSchema,
  }),
  getPin: defineEndpoint({
    method: 'GET',
    path: '/cards/:id/pin',
    summary: "Read a card's PIN",
    params: idParamsSchema,
    response: cardPinSchema,
  }),
};

export const cardShippedEvent = definePartnerEvent({
  type: 'card.shipped',
  summary: 'A card is in the mail',
  data: z.object({ cardId: idSchema }),
});

/** Zero is valid: merchants verify a card by authorizing nothing. */
function createAmountSchema(maxPlaces: number): z.ZodString {
  return z
    .string()
    .regex(
      new RegExp(`^\\d{1,${MAX_INTEGER_DIGITS}}(\\.\\d{1,${maxPlaces}})?$`),
    );
}

const purchaseMessageSchema = z.object({
  /** The network message. It stays the same if the message is sent under another `webhook-id`. */
  id: partnerIdSchema,
  cardId: idSchema,
  /** Shared by every message of one purchase. */
  purchaseId: partnerIdSchema,
});
export type PurchaseMessage = z.infer<typeof purchaseMessageSchema>;

const amountMessageSchema = purchaseMessageSchema.extend({
  merchant: merchantSchema,
  channel: cardChannelSchema,
  /** With the decimal places of `merchantCurrency`. */
  merchantAmount: createAmountSchema(4),
  merchantCurrency: z.string().regex(/^[A-Z]{3}$/),
  billingAmount: createAmountSchema(2),
  /** Must be the currency of the card's program. */
  billingCurrency: currencySchema,
});
export type AmountMessage = z.infer<typeof amountMessageSchema>;

/** The response to `authorization`, `increment` and `cash_withdrawal`. */
export const cardDecisionSchema = z.discriminatedUnion('approved', [
  z.object({ approved: z.literal(true) }),
  z.object({
    approved: z.literal(false),
    reason: z.enum([...declineReasonSchema.options, 'purchase_closed']),
  }),
]);
export type CardDecision = z.infer<typeof cardDecisionSchema>;

export const purchaseEvents = {
  authorization: definePartnerEvent({
    type: 'card.authorization',
    summary: 'A merchant asks to hold an amount',
    response: cardDecisionSchema,
    data: amountMessageSchema,
  }),
  increment: definePartnerEvent({
    type: 'card.increment',
    summary: 'A merchant asks to add an amount to its hold',
    response: cardDecisionSchema,
    data: amountMessageSchema,
  }),
  cash_withdrawal: definePartnerEvent({
    type: 'card.cash_withdrawal',
    summary: 'A cash machine asks to debit an amount, with no later clearing',
    response: cardDecisionSchema,
    data: amountMessageSchema.extend({
      channel: cardChannelSchema.extract(['atm']),
    }),
  }),
  partial_reversal: definePartnerEvent({
    type: 'card.partial_reversal',
    summary: 'An amount of a hold or a cash withdrawal is given back',
    data: amountMessageSchema,
  }),
  reversal: definePartnerEvent({
    type: 'card.reversal',
    summary: 'A whole hold or cash withdrawal is given back',
    data: purchaseMessageSchema,
  }),
  expiry: definePartnerEvent({
    type: 'card.expiry',
    summary: 'A hold has expired',
    data: purchaseMessageSchema,
  }),
  clearing: definePartnerEvent({
    type: 'card.clearing',
    summary: 'A merchant has collected an amount, authorized or not',
    data: amountMessageSchema,
  }),
  refund: definePartnerEvent({
    type: 'card.refund',
    summary: 'A merchant has paid an amount back',
    data: amountMessageSchema,
  }),
};
export type PurchaseEventKind = keyof typeof purchaseEvents;
