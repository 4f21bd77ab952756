import { z } from 'zod';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  localeSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { fileContentSchema } from './download';
import { defineRoute } from './route';
import { timeZoneSchema } from './timeZone';

export const LETTER_VALIDITY_DAYS = 90;

const balanceLetterSchema = z.object({
  id: idSchema,
  reference: z.string(),
  locale: localeSchema,
  /** The public page that confirms the letter until `expiresAt`. */
  url: z.url(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type BalanceLetter = z.infer<typeof balanceLetterSchema>;

const letterRequestSchema = z.object({
  locale: localeSchema,
  timeZone: timeZoneSchema,
});
export type BalanceLetterRequest = z.infer<typeof letterRequestSchema>;

export const balanceLetterRoutes = {
  listLetters: defineRoute({
    method: 'GET',
    path: '/balance-letters',
    summary: 'List the balance letters that are still valid, newest first',
    access: 'holder',
    query: pageQuerySchema,
    response: createPageSchema(balanceLetterSchema),
  }),
  createLetter: defineRoute({
    method: 'POST',
    path: '/balance-letters',
    summary: "Issue a letter that states a verified holder's balances",
    access: 'holder',
    body: letterRequestSchema,
    response: balanceLetterSchema,
  }),
  downloadLetter: defineRoute({
    method: 'GET',
    path: '/balance-letters/:id/pdf',
    summary: 'Download a balance letter',
    access: 'holder',
    params: idParamsSchema,
    mediaType: 'application/pdf',
    response: fileContentSchema,
  }),
  revokeLetter: defineRoute({
    method: 'DELETE',
    path: '/balance-letters/:id',
    summary: 'Revoke a balance letter, which removes its public page',
    access: 'holder',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
