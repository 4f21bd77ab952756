import { z } from 'zod';
import { decimalSchema } from '../amount';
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
import { defineRoute } from '../route';

export const MAX_BANK_FILE_MEGABYTES = 150;
export const MAX_BANK_FILE_BYTES = MAX_BANK_FILE_MEGABYTES * 1_000_000;

const messageTypeSchema = z.enum([
  'pain.001',
  'pain.002',
  'camt.053',
  'camt.054',
]);
export type MessageType = z.infer<typeof messageTypeSchema>;

const bankFileStatusSchema = z.enum([
  'ready',
  'unconfirmed',
  'sent',
  'awaiting_approval',
  'not_approved',
  'queued',
  'processed',
  'refused',
]);
export type BankFileStatus = z.infer<typeof bankFileStatusSchema>;

/** What became of one payment in a file. */
export const fileOutcomeSchema = z.enum([
  'batched',
  'credited',
  'completed',
  'rejected',
  'returned',
  'recalled',
  'held',
  'repeated',
  'pending',
  'unknown_payout',
  'skipped',
]);
export type FileOutcome = z.infer<typeof fileOutcomeSchema>;

/** The booked entries of one statement in one currency, which need not be one of Orilla's. */
const statementTotalsSchema = z.object({
  account: z.string(),
  currency: z.string(),
  entryCount: z.number(),
  creditTotal: decimalSchema,
  debitTotal: decimalSchema,
  closingBalance: decimalSchema.nullable(),
});
export type StatementTotals = z.infer<typeof statementTotalsSchema>;

const fileResultSchema = z.object({
  totals: z.array(statementTotalsSchema),
  outcomeCounts: z.partialRecord(fileOutcomeSchema, z.number()),
});
export type FileResult = z.infer<typeof fileResultSchema>;

const bankFileSchema = z.object({
  id: idSchema,
  /** The short code by which an approval names the file. */
  reference: z.string(),
  name: z.string(),
  /** Null until the file has been read. */
  messageType: messageTypeSchema.nullable(),
  status: bankFileStatusSchema,
  uploaderName: z.string().nullable(),
  result: fileResultSchema,
  problem: z.string().nullable(),
  needsReview: z.boolean(),
  isDownloadable: z.boolean(),
  createdAt: timestampSchema,
});
export type BankFile = z.infer<typeof bankFileSchema>;

const bankFileQuerySchema = pageQuerySchema.extend({
  needsReview: z.stringbool().optional(),
});
export type BankFileQuery = z.output<typeof bankFileQuerySchema>;

export const bankFileRoutes = {
  listFiles: defineRoute({
    method: 'GET',
    path: '/staff/bank-files',
    summary: 'List the files sent to and received from the bank, newest first',
    access: 'staff',
    query: bankFileQuerySchema,
    response: createPageSchema(bankFileSchema),
  }),
  getFile: defineRoute({
    method: 'GET',
    path: '/staff/bank-files/:id',
    summary: "Read a bank file's totals and result",
    access: 'staff',
    params: idParamsSchema,
    response: bankFileSchema,
  }),
  downloadFile: defineRoute({
    method: 'GET',
    path: '/staff/bank-files/:id/content',
    summary: 'Download a bank file as it was sent or received',
    access: 'staff',
    params: idParamsSchema,
    mediaType: 'application/octet-stream',
    response: fileContentSchema,
  }),
  uploadFile: defineRoute({
    method: 'POST',
    path: '/staff/bank-files',
    summary:
      'Upload a camt.053, camt.054 or pain.002 file as application/xml, for a second staff member to approve',
    access: 'staff',
    query: z.object({ name: createLineSchema(255) }),
    response: bankFileSchema,
  }),
  markReviewed: defineRoute({
    method: 'POST',
    path: '/staff/bank-files/:id/review',
    summary: "Record that a file's problem has been dealt with",
    access: 'staff',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
