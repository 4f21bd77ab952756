import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { locationReadingSchema } from './location';
import { defineRoute } from './route';

const ibanSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  /** Null until the partner has issued the number. */
  iban: z.string().nullable(),
  bic: z.string().nullable(),
  status: z.enum(['requested', 'active', 'closed']),
  createdAt: timestampSchema,
});
export type Iban = z.infer<typeof ibanSchema>;

/** `iban` is null if the holder never requested one. */
export const latestIbanSchema = z.object({ iban: ibanSchema.nullable() });

export const ibanRoutes = {
  getIban: defineRoute({
    method: 'GET',
    path: '/iban',
    summary: "Read the holder's latest IBAN",
    access: 'holder',
    response: latestIbanSchema,
  }),
  requestIban: defineRoute({
    method: 'POST',
    path: '/iban',
    summary: 'Request an IBAN, or return the one that is requested or active',
    access: 'holder',
    body: locationReadingSchema,
    response: ibanSchema,
  }),
};
