import { balanceLetterRoutes } from '@orilla/contract/balanceLetters';
import { consumeDocumentLimit } from '../documents/consumeDocumentLimit';
import type { Feature } from '../Feature';
import { registerDownloadRoute } from '../http/registerDownloadRoute';
import { registerRoute } from '../http/registerRoute';
import { issueLetter } from './issueLetter';
import { registerLetterPage } from './letterPage';
import { getLetterRow, listLetters, revokeLetters } from './letterRecords';
import { renderLetterPdf } from './renderLetterPdf';

export const balanceLettersFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(api, balanceLetterRoutes.listLetters, ({ session, query }) =>
      listLetters(context, session.profileId, query),
    );
    registerRoute(api, balanceLetterRoutes.createLetter, ({ session, body }) =>
      issueLetter(context, session.profileId, body),
    );
    registerDownloadRoute(
      api,
      context,
      balanceLetterRoutes.downloadLetter,
      async ({ session: { profileId }, params }) => {
        const row = await getLetterRow(context, profileId, params.id);
        await consumeDocumentLimit(context, profileId);
        return {
          fileName: 'orilla-balance-letter.pdf',
          content: [await renderLetterPdf(context, row)],
        };
      },
    );
    registerRoute(
      api,
      balanceLetterRoutes.revokeLetter,
      async ({ session: { profileId }, params: { id } }) => {
        await revokeLetters(context.database, { profileId, id });
        return {};
      },
    );
    registerLetterPage(api, context);
  },
};
