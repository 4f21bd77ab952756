import { z } from 'zod';
import { amountSchema, decimalSchema } from './amount';
import { confirmationSchema } from './auth';
import { amountBoundsSchema, billerCategorySchema } from './billers';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from './common';
import { currencySchema } from './currency';
import { defineRoute } from './route';
import { timeZoneSchema } from './timeZone';
import { topupRequestSchema } from './topups';
import { transactionSchema } from './transactions';

export const MAX_PLAN_ITEMS = 20;

/** A holder has at most one plan in each of these. */
export const PLAN_CURRENCIES = ['ARS', 'PEN'] as const;
const planCurrencySchema = z.enum(PLAN_CURRENCIES);
export type PlanCurrency = z.infer<typeof planCurrencySchema>;

const transferItemSchema = z.object({
  kind: z.literal('transfer'),
  beneficiaryId: idSchema,
  amount: amountSchema,
});
const billItemSchema = z.object({
  kind: z.literal('bill'),
  savedBillId: idSchema,
  /** Null if, and only if, the biller's `amountMode` is `fetched`: a run pays every open invoice. */
  amount: amountSchema.nullable(),
});
const topupItemSchema = topupRequestSchema.extend({ kind: z.literal('topup') });

const planItemRequestSchema = z.discriminatedUnion('kind', [
  transferItemSchema,
  billItemSchema,
  topupItemSchema,
]);
export type PlanItemRequest = z.infer<typeof planItemRequestSchema>;

const itemDetailsShape = {
  name: z.string(),
  /** The biller's or carrier's limits on `amount`. */
  bounds: amountBoundsSchema.optional(),
  /** The beneficiary or saved bill was removed, so runs omit the item. */
  isRemoved: z.boolean().optional(),
};
const planItemSchema = z.discriminatedUnion('kind', [
  transferItemSchema.extend(itemDetailsShape),
  billItemSchema.extend({
    ...itemDetailsShape,
    category: billerCategorySchema,
  }),
  topupItemSchema.extend(itemDetailsShape),
]);
export type PlanItem = z.infer<typeof planItemSchema>;

const planScheduleSchema = z.discriminatedUnion('frequency', [
  z.object({
    frequency: z.literal('weekly'),
    /** 1 is Monday. */
    day: z.int().min(1).max(7),
    timeZone: timeZoneSchema,
  }),
  z.object({
    frequency: z.literal('monthly'),
    /** A shorter month uses its last day. */
    day: z.int().min(1).max(31),
    timeZone: timeZoneSchema,
  }),
]);
export type PlanSchedule = z.infer<typeof planScheduleSchema>;

const planTermsSchema = z.object({
  items: z.array(planItemRequestSchema).min(1).max(MAX_PLAN_ITEMS),
  fundingCurrency: currencySchema,
  /** The most that one run may cost, in `fundingCurrency`. Required with a `schedule`. */
  costCap: amountSchema.nullable(),
  schedule: planScheduleSchema.nullable(),
});
export type PlanTerms = z.infer<typeof planTermsSchema>;

/** Why a scheduled run paid nothing: an error code, or `other`. */
export const planStopReasonSchema = z.enum([
  'plan_cap_exceeded',
  'plan_nothing_due',
  'insufficient_balance',
  'account_locked',
  'account_in_debt',
  'unverified_limit_exceeded',
  'exchange_limit_exceeded',
  'wallet_frozen',
  'wallet_maintenance',
  'rate_unavailable',
  'biller_unavailable',
  'other',
]);
export type PlanStopReason = z.infer<typeof planStopReasonSchema>;

/** What a run pays for one item. */
const planLineSchema = z.object({
  item: planItemSchema,
  /** Zero if the item is omitted. */
  amount: decimalSchema,
  omissionReason: z.enum(['removed', 'nothing_owed', 'not_payable']).nullable(),
});
export type PlanLine = z.infer<typeof planLineSchema>;

const planRunSummarySchema = z.object({
  stopReason: planStopReasonSchema.nullable(),
  transactionIds: z.array(idSchema),
  createdAt: timestampSchema,
});
export type PlanRunSummary = z.infer<typeof planRunSummarySchema>;

const planSchema = planTermsSchema.extend({
  currency: planCurrencySchema,
  /** Increases with every edit, skip, pause and run. */
  version: z.int(),
  items: z.array(planItemSchema),
  isPaused: z.boolean(),
  nextRunAt: timestampSchema.nullable(),
  /** The run of `nextRunAt` met a temporary obstacle and is being retried. */
  isDelayed: z.boolean(),
  lastRun: planRunSummarySchema.nullable(),
});
export type Plan = z.infer<typeof planSchema>;

const planPreviewSchema = z.object({
  version: z.int(),
  lines: z.array(planLineSchema),
  totalAmount: decimalSchema,
});
export type PlanPreview = z.infer<typeof planPreviewSchema>;

const planRunSchema = z.object({
  currency: planCurrencySchema,
  lines: z.array(planLineSchema),
  totalAmount: decimalSchema,
  fundingCurrency: currencySchema,
  cost: decimalSchema,
  transactions: z.array(transactionSchema),
  createdAt: timestampSchema,
});
export type PlanRun = z.infer<typeof planRunSchema>;

const planRunRequestSchema = z.object({
  /** This and `totalAmount` are those of the preview that the holder confirmed. */
  version: z.int(),
  totalAmount: amountSchema,
  /** A quote from the funding wallet whose target is `totalAmount`, if that wallet has another currency. */
  quoteId: idSchema.optional(),
  confirmation: confirmationSchema,
});
export type PlanRunRequest = z.infer<typeof planRunRequestSchema>;

const planParamsSchema = z.object({ currency: planCurrencySchema });

export const planRoutes = {
  listPlans: defineRoute({
    method: 'GET',
    path: '/plans',
    summary: "List the holder's home plans, the next to run first",
    access: 'holder',
    response: createPageSchema(planSchema),
  }),
  savePlan: defineRoute({
    method: 'PUT',
    path: '/plans/:currency',
    summary:
      'Create or replace a plan; terms that could pay more need a confirmation',
    access: 'holder',
    params: planParamsSchema,
    body: planTermsSchema
      .extend({ confirmation: confirmationSchema.optional() })
      .refine(
        ({ schedule, costCap }) => schedule === null || costCap !== null,
        '"costCap" is required with a "schedule"',
      ),
    response: planSchema,
  }),
  deletePlan: defineRoute({
    method: 'DELETE',
    path: '/plans/:currency',
    summary: 'Delete a plan',
    access: 'holder',
    params: planParamsSchema,
    response: emptySchema,
  }),
  skipRun: defineRoute({
    method: 'POST',
    path: '/plans/:currency/skip',
    summary: 'Skip the next scheduled run',
    access: 'holder',
    params: planParamsSchema,
    body: z.object({ nextRunAt: timestampSchema }),
    response: planSchema,
  }),
  pausePlan: defineRoute({
    method: 'POST',
    path: '/plans/:currency/pause',
    summary: 'Pause the schedule',
    access: 'holder',
    params: planParamsSchema,
    response: planSchema,
  }),
  resumePlan: defineRoute({
    method: 'POST',
    path: '/plans/:currency/resume',
    summary: 'Resume the schedule from its next occurrence',
    access: 'holder',
    params: planParamsSchema,
    body: z.object({ confirmation: confirmationSchema }),
    response: planSchema,
  }),
  previewRun: defineRoute({
    method: 'POST',
    path: '/plans/:currency/preview',
    summary: 'Ask the billers, and list what a run would pay now',
    access: 'holder',
    params: planParamsSchema,
    response: planPreviewSchema,
  }),
  createRun: defineRoute({
    method: 'POST',
    path: '/plans/:currency/runs',
    summary: 'Start every payment of a preview, or none; returns the first',
    access: 'holder',
    idempotent: true,
    params: planParamsSchema,
    body: planRunRequestSchema,
    response: transactionSchema,
  }),
  getRun: defineRoute({
    method: 'GET',
    path: '/transactions/:id/plan-run',
    summary: 'Read the run that started a payment',
    access: 'holder',
    params: idParamsSchema,
    response: planRunSchema,
  }),
};
