import { z } from 'zod';
import { localeSchema } from './common';
import { currencySchema } from './currency';
import { fileContentSchema } from './download';
import { defineRoute } from './route';
import { timeZoneSchema } from './timeZone';

export const MIN_STATEMENT_DATE = '1970-01-01';
export const MAX_PDF_LINE_COUNT = 10_000;

const dateSchema = z.iso
  .date()
  .refine(
    date => date >= MIN_STATEMENT_DATE && date < '3000',
    'Expected a year from 1970 to 2999',
  );

/** The period includes both of its days, as the clocks of `timeZone` count them. */
const statementQuerySchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    timeZone: timeZoneSchema,
    /** Omitted for every wallet that had been used by the end of the period. */
    currency: currencySchema.optional(),
    locale: localeSchema,
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: 'Expected a date that is not before "from"',
  });
export type StatementQuery = z.infer<typeof statementQuerySchema>;

export const statementRoutes = {
  downloadPdf: defineRoute({
    method: 'GET',
    path: '/statements/pdf',
    summary: `Download a statement of at most ${MAX_PDF_LINE_COUNT} lines as a PDF`,
    access: 'holder',
    query: statementQuerySchema,
    mediaType: 'application/pdf',
    response: fileContentSchema,
  }),
  downloadCsv: defineRoute({
    method: 'GET',
    path: '/statements/csv',
    summary: 'Download a statement of any length as CSV',
    access: 'holder',
    query: statementQuerySchema,
    mediaType: 'text/csv',
    response: fileContentSchema,
  }),
};
