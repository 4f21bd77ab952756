import { z } from 'zod';
import { beneficiaryKindSchema, payeeCheckSchema } from '../beneficiaries';
import { defineEndpoint } from '../route';
import { accountRefSchema, partyNameSchema } from './common';

export const partnerPayeeNameRoutes = {
  checkPayeeName: defineEndpoint({
    method: 'POST',
    path: '/payee-checks',
    summary: "Compare a name with a bank account holder's",
    body: z.object({
      kind: beneficiaryKindSchema.exclude(['crypto']),
      accountRef: accountRefSchema,
      name: partyNameSchema,
      taxId: z.string().nullable(),
    }),
    response: payeeCheckSchema,
  }),
};
