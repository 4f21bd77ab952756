import { z } from 'zod';
import { decimalSchema } from './amount';
import { currencySchema } from './currency';
import { defineRoute } from './route';
import { timeZoneSchema } from './timeZone';

export const FLOW_CATEGORIES = ['received', 'spent', 'sentHome'] as const;
export type FlowCategory = (typeof FLOW_CATEGORIES)[number];

const monthTotalsSchema = z.object({
  /** `YYYY-MM`. */
  month: z.string(),
  received: decimalSchema,
  /** Negative when refunds exceed spending. */
  spent: decimalSchema,
  sentHome: decimalSchema,
});
export type MonthTotals = z.infer<typeof monthTotalsSchema>;

const monthlyTotalsSchema = z.object({
  currency: currencySchema,
  /** Oldest first, up to the current month. */
  months: z.array(monthTotalsSchema),
});
export type MonthlyTotals = z.infer<typeof monthlyTotalsSchema>;

const monthlyTotalsQuerySchema = z.object({
  /** The currency of the totals. */
  currency: currencySchema,
  timeZone: timeZoneSchema,
});
export type MonthlyTotalsQuery = z.infer<typeof monthlyTotalsQuerySchema>;

export const monthlyTotalsRoutes = {
  getMonthlyTotals: defineRoute({
    method: 'GET',
    path: '/transactions/monthly-totals',
    summary: 'Total the money received, spent and sent home in twelve months',
    access: 'holder',
    query: monthlyTotalsQuerySchema,
    response: monthlyTotalsSchema,
  }),
};
