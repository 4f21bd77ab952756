import { z } from 'zod';
import { decimalSchema } from '../amount';
import { currencySchema } from '../currency';
import { defineRoute } from '../route';

/** A count stops here, so that a long queue costs no more than a short one. */
export const MAX_ATTENTION_COUNT = 1000;

export const VOLUME_DAY_COUNT = 30;

const volumeSchema = z.object({
  moneyIn: decimalSchema,
  moneyOut: decimalSchema,
  exchanged: decimalSchema,
  transactionCount: z.number(),
});
export type Volume = z.infer<typeof volumeSchema>;

const volumeReportSchema = z.object({
  currency: currencySchema,
  total: volumeSchema,
  days: z.array(volumeSchema.extend({ utcDate: z.iso.date() })),
});
export type VolumeReport = z.infer<typeof volumeReportSchema>;

export const overviewRoutes = {
  getVolumes: defineRoute({
    method: 'GET',
    path: '/staff/volumes',
    summary:
      'Read the daily volumes of one currency, or of all at their last euro price',
    access: 'staff',
    query: z.object({ currency: currencySchema.optional() }),
    response: volumeReportSchema,
  }),
  getAttentionCounts: defineRoute({
    method: 'GET',
    path: '/staff/attention',
    summary: 'Count the items that wait for staff, by counter name',
    access: 'staff',
    response: z.record(z.string(), z.number()),
  }),
};
