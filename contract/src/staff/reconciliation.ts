import { z } from 'zod';
import { decimalSchema } from '../amount';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { currencySchema, NETWORKS, type Currency } from '../currency';
import { partnerAccountSchema } from '../partner/balances';
import { defineRoute } from '../route';

/** The rails that hold money. Each has the house account `rail:<name>`. */
export const railNameSchema = z.enum([
  'SEPA',
  ...partnerAccountSchema.options,
  ...NETWORKS,
]);
export type RailName = z.infer<typeof railNameSchema>;

export const RAIL_CURRENCIES: Record<RailName, Currency[]> = {
  SEPA: ['EUR'],
  AR: ['ARS'],
  PE: ['PEN'],
  bills: ['ARS', 'PEN'],
  cards: ['EUR', 'ARS', 'PEN'],
  TRC20: ['USDT'],
  ERC20: ['USDT', 'USDC'],
};

const railLineSchema = z.object({
  rail: z.string(),
  currency: currencySchema,
  status: z.enum(['matched', 'different', 'unavailable']),
  /** What the ledger says that the rail holds for Orilla. */
  bookBalance: decimalSchema,
  /** What the rail says. Null if it has no settings or did not answer. */
  railBalance: decimalSchema.nullable(),
  /** `railBalance` minus `bookBalance`. */
  difference: decimalSchema.nullable(),
  /** The day of the bank statement behind `railBalance`. Null for a live balance. */
  statementDate: z.iso.date().nullable(),
});
export type RailLine = z.infer<typeof railLineSchema>;

const coverageSchema = z.object({
  currency: currencySchema,
  /** Positive wallet balances, queued deposits and unmatched credits. */
  owedAmount: decimalSchema,
  /** The sum of the balances that the rails reported. */
  heldAmount: decimalSchema,
  /** Negative for a shortfall. */
  surplus: decimalSchema,
});
export type Coverage = z.infer<typeof coverageSchema>;

const reportSchema = z.object({
  railLines: z.array(railLineSchema),
  coverage: z.array(coverageSchema),
  ledgerDiscrepancyCount: z.int(),
});
export type ReconciliationReport = z.infer<typeof reportSchema>;

const reconciliationSchema = reportSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
});
export type Reconciliation = z.infer<typeof reconciliationSchema>;

export function countUnmatchedLines(report: ReconciliationReport): number {
  return report.railLines.filter(line => line.status !== 'matched').length;
}

export function isShortfall({ surplus }: Coverage): boolean {
  return surplus.startsWith('-');
}

export const reconciliationRoutes = {
  listReconciliations: defineRoute({
    method: 'GET',
    path: '/staff/reconciliations',
    summary: 'List comparisons of the ledger with the rails, newest first',
    access: 'staff',
    query: pageQuerySchema,
    response: createPageSchema(reconciliationSchema),
  }),
  getReconciliation: defineRoute({
    method: 'GET',
    path: '/staff/reconciliations/:id',
    summary: 'Read one reconciliation',
    access: 'staff',
    params: idParamsSchema,
    response: reconciliationSchema,
  }),
  createReconciliation: defineRoute({
    method: 'POST',
    path: '/staff/reconciliations',
    summary: 'Check the ledger and compare it with every rail now',
    access: 'staff',
    response: reconciliationSchema,
  }),
};
