import { z } from 'zod';
import {
  createLineSchema,
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  nicknameSchema,
  pageQuerySchema,
} from './common';
import { countrySchema } from './countries';
import { currencySchema, networkSchema } from './currency';
import { defineRoute } from './route';

export const beneficiaryKindSchema = z.enum([
  'iban',
  'ar_cbu',
  'pe_cci',
  'crypto',
]);
export type BeneficiaryKind = z.infer<typeof beneficiaryKindSchema>;

export const beneficiarySchema = z.object({
  id: idSchema,
  profileId: idSchema,
  /** The account holder's name, which the bank receives and checks. */
  name: z.string(),
  /** Shown only to the holder. */
  nickname: z.string().nullable(),
  kind: beneficiaryKindSchema,
  accountRef: z.string(),
  country: z.string().nullable(),
  network: networkSchema.nullable(),
  currency: currencySchema,
  taxId: z.string().nullable(),
  bankName: z.string().nullable(),
});
export type Beneficiary = z.infer<typeof beneficiarySchema>;

export function getDisplayName({ nickname, name }: Beneficiary): string {
  return nickname ?? name;
}

export const MAX_BENEFICIARY_COUNT = 1000;
export const MAX_BENEFICIARY_NAME_LENGTH = 140;
export const MAX_ACCOUNT_TEXT_LENGTH = 1000;

export const beneficiaryNameSchema = createLineSchema(
  MAX_BENEFICIARY_NAME_LENGTH,
);

const beneficiaryNamesSchema = z.object({
  name: beneficiaryNameSchema,
  /** Null removes the nickname; if omitted, a saved one stays. */
  nickname: nicknameSchema.nullish(),
});
export type BeneficiaryNames = z.infer<typeof beneficiaryNamesSchema>;

const beneficiaryRequestSchema = beneficiaryNamesSchema.extend({
  kind: beneficiaryKindSchema,
  accountRef: z.string().min(1).max(MAX_ACCOUNT_TEXT_LENGTH),
  currency: currencySchema,
  country: countrySchema.optional(),
  network: networkSchema.optional(),
  taxId: createLineSchema(40).optional(),
});
export type BeneficiaryRequest = z.infer<typeof beneficiaryRequestSchema>;

export const payeeCheckSchema = z.object({
  result: z.enum([
    'match',
    'close_match',
    'no_match',
    'account_not_found',
    'unavailable',
  ]),
  /** The account holder's name, where the rail discloses it. */
  holderName: z.string().nullable(),
  bankName: z.string().nullable(),
});
export type PayeeCheck = z.infer<typeof payeeCheckSchema>;

export const beneficiaryRoutes = {
  listBeneficiaries: defineRoute({
    method: 'GET',
    path: '/beneficiaries',
    summary: 'List saved beneficiaries',
    access: 'holder',
    query: pageQuerySchema.extend({ currency: currencySchema.optional() }),
    response: createPageSchema(beneficiarySchema),
  }),
  createBeneficiary: defineRoute({
    method: 'POST',
    path: '/beneficiaries',
    summary:
      'Save a beneficiary, or update the one that has this account and currency',
    access: 'holder',
    body: beneficiaryRequestSchema,
    response: beneficiarySchema,
  }),
  renameBeneficiary: defineRoute({
    method: 'PATCH',
    path: '/beneficiaries/:id',
    summary: "Change a beneficiary's name or nickname",
    access: 'holder',
    params: idParamsSchema,
    body: beneficiaryNamesSchema,
    response: beneficiarySchema,
  }),
  deleteBeneficiary: defineRoute({
    method: 'DELETE',
    path: '/beneficiaries/:id',
    summary: 'Remove a beneficiary',
    access: 'holder',
    params: idParamsSchema,
    response: emptySchema,
  }),
  checkPayee: defineRoute({
    method: 'GET',
    path: '/beneficiaries/:id/payee-check',
    summary: "Compare a beneficiary's name with the account holder's",
    access: 'holder',
    params: idParamsSchema,
    response: payeeCheckSchema,
  }),
};
