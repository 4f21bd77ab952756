import { z } from 'zod';
import { createLineSchema, idSchema } from '../common';
import { currencySchema, DECIMAL_PLACES } from '../currency';
import { defineRoute } from '../route';
import { railNameSchema } from './reconciliation';
import { createTypedDecimalSchema } from './typedDecimal';

/** A ticket, case or bank reference by which the approver can check a request. */
export const evidenceSchema = createLineSchema(140);

export const approvalRequestedSchema = z.object({ approvalId: idSchema });

export const typedCorrectionAmountSchema = createTypedDecimalSchema(
  Math.max(...Object.values(DECIMAL_PLACES)),
);

const correctionSchema = z.object({
  direction: z.enum(['increase', 'decrease']),
  currency: currencySchema,
  amount: typedCorrectionAmountSchema,
  evidence: evidenceSchema,
});
export type Correction = z.output<typeof correctionSchema>;

const walletCorrectionSchema = correctionSchema.extend({
  profileId: idSchema,
  /** The rail on which the money moved, or `house` if Orilla bears the correction. */
  offsetAccount: z.enum(['house', ...railNameSchema.options]),
});
export type WalletCorrection = z.output<typeof walletCorrectionSchema>;

const railCorrectionSchema = correctionSchema.extend({ rail: railNameSchema });
export type RailCorrection = z.output<typeof railCorrectionSchema>;

export const correctionRoutes = {
  correctWallet: defineRoute({
    method: 'POST',
    path: '/staff/wallet-corrections',
    summary:
      "Ask a second staff member to approve a change of a holder's balance",
    access: 'staff',
    body: walletCorrectionSchema,
    response: approvalRequestedSchema,
  }),
  correctRail: defineRoute({
    method: 'POST',
    path: '/staff/rail-corrections',
    summary:
      "Ask a second staff member to approve booking Orilla's own money on a rail",
    access: 'staff',
    body: railCorrectionSchema,
    response: approvalRequestedSchema,
  }),
};
