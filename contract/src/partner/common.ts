import { z } from 'zod';
import { createLineSchema } from '../common';
import { currencySchema } from '../currency';

/** An identifier that the partner assigns. */
export const partnerIdSchema = z.string().regex(/^[\x21-\x7e]{1,128}$/);

export const partyNameSchema = createLineSchema(140);
export const accountRefSchema = createLineSchema(64);

export const localCurrencySchema = currencySchema.extract(['ARS', 'PEN']);
export type LocalCurrency = z.infer<typeof localCurrencySchema>;

/** The statuses with which the partner declines a request for good. */
export const REFUSAL_STATUSES = [404, 409, 422];

/** The body of every 4xx and 5xx answer of the partner. */
export const partnerErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
});
