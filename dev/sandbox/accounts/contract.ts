import { decimalSchema } from '@orilla/contract/amount';
import { emailSchema, sessionTokensSchema } from '@orilla/contract/auth';
import { idSchema, localeSchema } from '@orilla/contract/common';
import { currencySchema } from '@orilla/contract/currency';
import {
  kycStatusSchema,
  personalDetailsSchema,
} from '@orilla/contract/profile';
import { defineRoute } from '@orilla/contract/route';
import { z } from 'zod';

/** The PIN of every account that the sandbox creates. */
export const SANDBOX_PIN = '258046';

const accountRequestSchema = personalDetailsSchema
  .extend({
    email: emailSchema,
    phone: z.e164(),
    locale: localeSchema,
    kycStatus: kycStatusSchema,
    hasIban: z.boolean(),
    balances: z.partialRecord(currencySchema, decimalSchema),
  })
  .partial();
export type AccountRequest = z.infer<typeof accountRequestSchema>;

const accountSchema = z.object({
  profileId: idSchema,
  email: z.string(),
  phone: z.string(),
  token: z.string(),
  refreshToken: z.string(),
  pin: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

const accountSummarySchema = z.object({
  email: z.string(),
  fullName: z.string(),
  pendingCheckId: idSchema.nullable(),
});
export type AccountSummary = z.infer<typeof accountSummarySchema>;

export const accountCalls = {
  createAccount: defineRoute({
    method: 'POST',
    path: '/accounts',
    summary: 'Create an onboarded, funded holder with an active session',
    access: 'public',
    body: accountRequestSchema.nullish(),
    response: accountSchema,
  }),
  createSession: defineRoute({
    method: 'POST',
    path: '/sessions',
    summary: 'Sign an existing holder in, with the PIN proved',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: sessionTokensSchema,
  }),
  listAccounts: defineRoute({
    method: 'GET',
    path: '/accounts',
    summary: 'List the holders who signed in most recently',
    access: 'public',
    response: z.object({ items: z.array(accountSummarySchema) }),
  }),
};

/** The browser entry of the app starts a session from the tokens in its URL's fragment. */
export function buildSignedInUrl(
  appUrl: string,
  { token, refreshToken }: Pick<Account, 'token' | 'refreshToken'>,
): string {
  return `${appUrl}/#${new URLSearchParams({ token, refreshToken })}`;
}
