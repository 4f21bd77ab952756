import { z } from 'zod';
import { billerSchema } from './billers';

export const billDetailsSchema = z.object({
  biller: billerSchema,
  customerRef: z.string(),
  /** Null for an entered amount. */
  invoiceNumber: z.string().nullable(),
});

export const topupDetailsSchema = z.object({
  phone: z.e164(),
  carrier: z.string(),
});
export type TopupDetails = z.infer<typeof topupDetailsSchema>;
