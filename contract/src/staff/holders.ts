import { z } from 'zod';
import {
  createLineSchema,
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { fileContentSchema } from '../download';
import { personalDetailsSchema, profileSchema } from '../profile';
import { defineRoute } from '../route';
import { normalizePastedText } from '../text';
import { receiptSchema, transactionRoutes } from '../transactions';
import { walletSchema } from '../wallets';

const holderSchema = profileSchema.extend({
  lockedAt: timestampSchema.nullable(),
  erasureDueAt: timestampSchema.nullable(),
  /** Once set, the personal fields of the profile are blank. */
  erasedAt: timestampSchema.nullable(),
  sealedUntil: timestampSchema.nullable(),
  wallets: z.array(walletSchema),
});
export type Holder = z.infer<typeof holderSchema>;

const holderReceiptSchema = receiptSchema.extend({ holderName: z.string() });
export type HolderReceipt = z.infer<typeof holderReceiptSchema>;

const holderMatchSchema = profileSchema.extend({
  /** Set when the search text identifies one of the holder's transactions. */
  transactionId: idSchema.optional(),
});
export type HolderMatch = z.infer<typeof holderMatchSchema>;

const searchTextSchema = z
  .string()
  .overwrite(normalizePastedText)
  .pipe(createLineSchema(254).or(z.literal('')));

export const holderRoutes = {
  searchHolders: defineRoute({
    method: 'GET',
    path: '/staff/holders',
    summary:
      'Find holders by name, e-mail, phone, id or transaction reference, or list the newest',
    access: 'staff',
    query: pageQuerySchema.extend({ q: searchTextSchema.optional() }),
    response: createPageSchema(holderMatchSchema),
  }),
  getHolder: defineRoute({
    method: 'GET',
    path: '/staff/holders/:id',
    summary: "Read a holder's profile and wallets",
    access: 'staff',
    params: idParamsSchema,
    response: holderSchema,
  }),
  correctDetails: defineRoute({
    method: 'PUT',
    path: '/staff/holders/:id/details',
    summary: "Correct a holder's name, date of birth and countries",
    access: 'staff',
    params: idParamsSchema,
    body: personalDetailsSchema,
    response: emptySchema,
  }),
  downloadSealedRecord: defineRoute({
    method: 'GET',
    path: '/staff/holders/:id/sealed-record',
    summary: "Download an erased holder's identity record as a ZIP",
    access: 'admin',
    params: idParamsSchema,
    mediaType: 'application/zip',
    response: fileContentSchema,
  }),
  listTransactions: defineRoute({
    method: 'GET',
    path: '/staff/transactions',
    summary: "List a holder's transactions, newest first",
    access: 'staff',
    query: transactionRoutes.listTransactions.query.extend({
      profileId: idSchema,
    }),
    response: transactionRoutes.listTransactions.response,
  }),
  getReceipt: defineRoute({
    method: 'GET',
    path: '/staff/transactions/:id',
    summary: "Read any holder's transaction with its receipt details",
    access: 'staff',
    params: idParamsSchema,
    response: holderReceiptSchema,
  }),
};
