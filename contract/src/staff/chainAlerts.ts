import { z } from 'zod';
import { decimalSchema } from '../amount';
import { idParamsSchema, idSchema, timestampSchema } from '../common';
import { currencySchema, networkSchema } from '../currency';
import { defineRoute } from '../route';
import { approvalRequestedSchema, evidenceSchema } from './corrections';

const chainAlertSchema = z.object({
  id: idSchema,
  network: networkSchema,
  sender: z.string(),
  /** Null if the unknown transaction moved no tokens. */
  transfer: z
    .object({
      hash: z.string(),
      recipient: z.string(),
      currency: currencySchema,
      amount: decimalSchema,
    })
    .nullable(),
  /** The open payouts that `transfer` may have paid. */
  matchingPayouts: z.array(z.object({ id: idSchema, reference: z.string() })),
  createdAt: timestampSchema,
});
export type ChainAlert = z.infer<typeof chainAlertSchema>;

const alertResolutionSchema = z.object({
  paidPayoutId: idSchema.optional(),
  evidence: evidenceSchema,
});
export type AlertResolution = z.infer<typeof alertResolutionSchema>;

export const chainAlertRoutes = {
  listAlerts: defineRoute({
    method: 'GET',
    path: '/staff/chain-alerts',
    summary:
      "List the oldest open alerts about transactions from Orilla's keys",
    access: 'staff',
    response: z.object({ items: z.array(chainAlertSchema) }),
  }),
  requestResolution: defineRoute({
    method: 'POST',
    path: '/staff/chain-alerts/:id/resolution',
    summary: 'Ask a second staff member to approve closing an alert',
    access: 'staff',
    params: idParamsSchema,
    body: alertResolutionSchema,
    response: approvalRequestedSchema,
  }),
};
