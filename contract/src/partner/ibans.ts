import { isValidBIC, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { emptySchema, idParamsSchema, idSchema } from '../common';
import { countrySchema } from '../countries';
import { defineEndpoint } from '../route';
import { accountRefSchema, partyNameSchema } from './common';
import { definePartnerEvent } from './event';

const ibanRequestSchema = z.object({
  id: idSchema,
  holderId: idSchema,
  holderName: partyNameSchema,
  birthDate: z.iso.date(),
  residenceCountry: countrySchema,
});
export type IbanRequest = z.infer<typeof ibanRequestSchema>;

const ibanOutcomeSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('issued'),
    iban: accountRefSchema.refine(iban => isValidIBAN(iban), 'Invalid IBAN'),
    bic: accountRefSchema.refine(isValidBIC, 'Invalid BIC'),
  }),
  z.object({ status: z.literal('declined') }),
]);
export type IbanOutcome = z.infer<typeof ibanOutcomeSchema>;

export const partnerIbanRoutes = {
  requestIban: defineEndpoint({
    method: 'POST',
    path: '/ibans',
    summary:
      "Request an IBAN in the holder's name. Repeating an id has no effect",
    body: ibanRequestSchema,
    response: emptySchema,
  }),
  closeIban: defineEndpoint({
    method: 'DELETE',
    path: '/ibans/:id',
    summary:
      'Close an IBAN permanently. An id that is closed first is never issued',
    params: idParamsSchema,
    response: emptySchema,
  }),
};

export const ibanSettledEvent = definePartnerEvent({
  type: 'iban.settled',
  summary: 'A requested IBAN was issued or declined',
  data: z.object({ id: idSchema, outcome: ibanOutcomeSchema }),
});
