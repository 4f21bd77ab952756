import { z } from 'zod';
import { amountSchema } from '../amount';
import { idParamsSchema, idSchema } from '../common';
import { defineEndpoint } from '../route';
import { failureReasonSchema } from '../transactions';
import {
  accountRefSchema,
  localCurrencySchema,
  partnerIdSchema,
  partyNameSchema,
} from './common';
import { definePartnerEvent } from './event';

const payoutOutcomeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('completed'), externalRef: partnerIdSchema }),
  z.object({
    /** `failed` can no longer be paid; `reversed` was paid and came back. */
    status: z.enum(['failed', 'reversed']),
    reason: failureReasonSchema.extract([
      'account_closed',
      'account_not_found',
      'rejected_by_recipient',
      'rejected_by_rail',
    ]),
  }),
]);
export type PayoutOutcome = z.infer<typeof payoutOutcomeSchema>;

const payoutStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  ...payoutOutcomeSchema.options,
]);
export type PayoutState = z.infer<typeof payoutStateSchema>;

export const partnerPayoutRoutes = {
  createPayout: defineEndpoint({
    method: 'POST',
    path: '/payouts',
    summary:
      'Pay a local account. A repeated id is refused with the code "duplicate"',
    body: z.object({
      id: idSchema,
      currency: localCurrencySchema,
      amount: amountSchema,
      reference: z.string(),
      senderName: partyNameSchema,
      payee: z.object({
        name: partyNameSchema,
        accountRef: accountRefSchema,
        taxId: z.string().nullable(),
      }),
    }),
    response: payoutStateSchema,
  }),
  getPayout: defineEndpoint({
    method: 'GET',
    path: '/payouts/:id',
    summary:
      'Read the state of a payout. An unknown id is refused with the code "payout_not_found"',
    params: idParamsSchema,
    response: payoutStateSchema,
  }),
};

export const payoutSettledEvent = definePartnerEvent({
  type: 'payout.settled',
  summary: 'A payout has completed, failed or been returned',
  data: z.object({ id: idSchema, outcome: payoutOutcomeSchema }),
});
