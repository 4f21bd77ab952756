import { z } from 'zod';
import { emptySchema, idParamsSchema } from './common';
import { defineRoute } from './route';
import type { Transaction, TransactionType } from './transactions';

const TRACKABLE_TYPES: TransactionType[] = [
  'transfer_out',
  'withdrawal',
  'bill',
  'topup',
];

export function isTrackable({ type }: Pick<Transaction, 'type'>): boolean {
  return TRACKABLE_TYPES.includes(type);
}

export const trackingRoutes = {
  ensureTrackingLink: defineRoute({
    method: 'PUT',
    path: '/transactions/:id/tracking-link',
    summary:
      "Create a payment's public tracking link, or extend the one it has",
    access: 'holder',
    params: idParamsSchema,
    response: z.object({ url: z.url() }),
  }),
  revokeTrackingLink: defineRoute({
    method: 'DELETE',
    path: '/transactions/:id/tracking-link',
    summary: "Revoke a payment's tracking link",
    access: 'holder',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
