import { emailSchema } from '@orilla/contract/auth';
import { emptySchema, idParamsSchema } from '@orilla/contract/common';
import { currencySchema } from '@orilla/contract/currency';
import { defineRoute } from '@orilla/contract/route';
import { z } from 'zod';

/** `delay` stays pending until it is settled by a call; `return` completes first. */
const payoutScenarioSchema = z.enum(['complete', 'fail', 'delay', 'return']);
export type PayoutScenario = z.infer<typeof payoutScenarioSchema>;

export const settledStatusSchema = z.enum(['completed', 'failed', 'reversed']);
export type SettledStatus = z.infer<typeof settledStatusSchema>;

const payoutSummarySchema = z.object({
  id: z.string(),
  currency: currencySchema,
  amount: z.string(),
  payeeName: z.string(),
  status: z.enum(['pending', ...settledStatusSchema.options]),
});
export type PayoutSummary = z.infer<typeof payoutSummarySchema>;

export const payoutCalls = {
  listPayouts: defineRoute({
    method: 'GET',
    path: '/payouts',
    summary: "List a holder's latest payouts as the rails know them",
    access: 'public',
    query: z.object({ email: emailSchema }),
    response: z.object({
      items: z.array(payoutSummarySchema),
      nextScenario: payoutScenarioSchema,
    }),
  }),
  setNextScenario: defineRoute({
    method: 'PUT',
    path: '/payouts/next',
    summary: "Choose what happens to a holder's next payout",
    access: 'public',
    body: z.object({ email: emailSchema, scenario: payoutScenarioSchema }),
    response: emptySchema,
  }),
  makeOverdue: defineRoute({
    method: 'POST',
    path: '/payouts/:id/overdue',
    summary: "Move a pending payout's expected time into the past",
    access: 'public',
    params: idParamsSchema,
    response: emptySchema,
  }),
  settlePayout: defineRoute({
    method: 'PUT',
    path: '/payouts/:id/status',
    summary: 'Complete or fail a pending payout, or return a completed one',
    access: 'public',
    params: idParamsSchema,
    body: z.object({ status: settledStatusSchema }),
    response: emptySchema,
  }),
};
