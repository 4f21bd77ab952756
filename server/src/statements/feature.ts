import { statementRoutes } from '@orilla/contract/statements';
import type { Feature } from '../Feature';
import { registerDownloadRoute } from '../http/registerDownloadRoute';
import { openStatement, type Statement } from './openStatement';
import { renderStatementPdf } from './renderStatementPdf';
import { streamCsv } from './streamCsv';

function buildFileName({ from, to }: Statement, extension: string): string {
  return `orilla-statement-${from}-${to}.${extension}`;
}

export const statementsFeature: Feature = {
  registerRoutes(api, context) {
    registerDownloadRoute(
      api,
      context,
      statementRoutes.downloadPdf,
      async ({ session: { profileId }, query }) => {
        const statement = await openStatement(context, profileId, query);
        return {
          fileName: buildFileName(statement, 'pdf'),
          content: [await renderStatementPdf(context, statement)],
        };
      },
    );
    registerDownloadRoute(
      api,
      context,
      statementRoutes.downloadCsv,
      async ({ session: { profileId }, query }) => {
        const statement = await openStatement(context, profileId, query);
        return {
          fileName: buildFileName(statement, 'csv'),
          content: streamCsv(context.database, statement),
        };
      },
    );
  },
};
