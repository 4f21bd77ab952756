import { z } from 'zod';
import { decimalSchema } from './amount';
import { timestampSchema } from './common';
import { currencySchema } from './currency';
import { defineRoute } from './route';

export const RATE_RANGES = ['day', 'week', 'month', 'year'] as const;
export type RateRange = (typeof RATE_RANGES)[number];

const rateHistoryQuerySchema = z
  .object({
    from: currencySchema,
    to: currencySchema,
    range: z.enum(RATE_RANGES),
  })
  .refine(({ from, to }) => from !== to, '"from" and "to" must differ');
export type RateHistoryQuery = z.infer<typeof rateHistoryQuerySchema>;

const ratePointSchema = z.object({
  time: timestampSchema,
  rate: decimalSchema,
});
export type RatePoint = z.infer<typeof ratePointSchema>;

/** Each rate is the units of `counter` for one `base`, which is the more valuable currency. */
const rateHistorySchema = z.object({
  base: currencySchema,
  counter: currencySchema,
  range: z.enum(RATE_RANGES),
  rate: decimalSchema,
  lowestRate: decimalSchema,
  highestRate: decimalSchema,
  /** From the first point to `rate`. */
  changePercent: decimalSchema,
  /** Evenly spaced, oldest first. The last one is `rate`. */
  points: z.array(ratePointSchema),
});
export type RateHistory = z.infer<typeof rateHistorySchema>;

export const rateHistoryRoutes = {
  getRateHistory: defineRoute({
    method: 'GET',
    path: '/rate-history',
    summary: 'Read the rate of a pair over the last day, week, month or year',
    access: 'holder',
    query: rateHistoryQuerySchema,
    response: rateHistorySchema,
  }),
};
