import { z } from 'zod';
import {
  createMultilineSchema,
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  localeSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { CURRENCIES, currencySchema } from '../currency';
import { defineRoute } from '../route';
import { walletStatusSchema } from '../wallets';

export const MAX_STATUS_MESSAGE_LENGTH = 500;
export const statusTextSchema = createMultilineSchema(
  MAX_STATUS_MESSAGE_LENGTH,
);
const statusMessageSchema = z.record(localeSchema, statusTextSchema);
export type StatusMessage = z.infer<typeof statusMessageSchema>;

const restrictionSchema = z.object({
  id: idSchema,
  /** Null when the whole currency is in maintenance. */
  profileId: idSchema.nullable(),
  holderName: z.string().nullable(),
  currency: currencySchema,
  status: walletStatusSchema.exclude(['active']),
  message: statusMessageSchema,
  isScheduled: z.boolean(),
  startsAt: timestampSchema,
  expectedEndAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
});
export type Restriction = z.infer<typeof restrictionSchema>;

const restrictionQuerySchema = pageQuerySchema.extend({
  profileId: idSchema.optional(),
  state: z.enum(['open', 'ended']).default('open'),
});
export type RestrictionQuery = z.output<typeof restrictionQuerySchema>;

const maintenanceChangeSchema = z.object({
  message: statusMessageSchema,
  expectedEndAt: timestampSchema.nullish(),
});
export type MaintenanceChange = z.infer<typeof maintenanceChangeSchema>;

const newMaintenanceSchema = maintenanceChangeSchema.extend({
  /** Must be an explicit null for the whole currency, so that an omission cannot affect everyone. */
  profileId: idSchema.nullable(),
  currency: currencySchema,
  /** A missing or past time means now. */
  startsAt: timestampSchema.nullish(),
});
export type NewMaintenance = z.infer<typeof newMaintenanceSchema>;

const currenciesSchema = z.array(currencySchema).min(1).max(CURRENCIES.length);
const freezeSchema = z.object({
  currencies: currenciesSchema,
  message: statusMessageSchema,
});
export type Freeze = z.infer<typeof freezeSchema>;

export const restrictionRoutes = {
  listRestrictions: defineRoute({
    method: 'GET',
    path: '/staff/restrictions',
    summary: 'List maintenance and freezes, newest first',
    access: 'staff',
    query: restrictionQuerySchema,
    response: createPageSchema(restrictionSchema),
  }),
  startMaintenance: defineRoute({
    method: 'POST',
    path: '/staff/maintenance',
    summary: 'Start or schedule maintenance of one wallet or a whole currency',
    access: 'staff',
    body: newMaintenanceSchema,
    response: z.object({ id: idSchema }),
  }),
  updateMaintenance: defineRoute({
    method: 'PUT',
    path: '/staff/maintenance/:id',
    summary: 'Replace the message and the expected end of maintenance',
    access: 'staff',
    params: idParamsSchema,
    body: maintenanceChangeSchema,
    response: emptySchema,
  }),
  endMaintenance: defineRoute({
    method: 'DELETE',
    path: '/staff/maintenance/:id',
    summary: 'End or cancel maintenance, and post the queued deposits',
    access: 'staff',
    params: idParamsSchema,
    response: emptySchema,
  }),
  freezeWallets: defineRoute({
    method: 'POST',
    path: '/staff/holders/:id/freeze',
    summary: "Freeze some or all of a holder's wallets",
    access: 'staff',
    params: idParamsSchema,
    body: freezeSchema,
    response: emptySchema,
  }),
  unfreezeWallets: defineRoute({
    method: 'POST',
    path: '/staff/holders/:id/unfreeze',
    summary: "Unfreeze some or all of a holder's wallets",
    access: 'staff',
    params: idParamsSchema,
    body: z.object({ currencies: currenciesSchema }),
    response: emptySchema,
  }),
};
