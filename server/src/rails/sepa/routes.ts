import { ApiError } from '@orilla/contract/errors';
import {
  bankFileRoutes,
  MAX_BANK_FILE_BYTES,
} from '@orilla/contract/staff/bankFiles';
import type { FastifyInstance } from 'fastify';
import { recordAudit } from '../../audit/recordAudit';
import type { ServerContext } from '../../context';
import { registerDownloadRoute } from '../../http/registerDownloadRoute';
import { registerRoute } from '../../http/registerRoute';
import { readFileContent } from './files/fileRecords';
import { getFile, listFiles } from './files/listFiles';
import { markReviewed } from './files/markReviewed';
import { uploadFile } from './files/uploadFile';

export function registerBankFileRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  api.addContentTypeParser(
    ['application/xml', 'text/xml'],
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  registerRoute(api, bankFileRoutes.listFiles, ({ query }) =>
    listFiles(context, query),
  );

  registerRoute(api, bankFileRoutes.getFile, ({ params }) =>
    getFile(context, params.id),
  );

  registerDownloadRoute(
    api,
    context,
    bankFileRoutes.downloadFile,
    async ({ session, params }) => {
      const { name } = await getFile(context, params.id);
      const content = await readFileContent(context, params.id);
      await recordAudit(context, session, {
        action: 'bank_file_downloaded',
        targetId: params.id,
      });
      return { fileName: name, content: [content] };
    },
  );

  registerRoute(
    api,
    bankFileRoutes.uploadFile,
    async ({ session, query, request: { body } }) => {
      if (!Buffer.isBuffer(body)) {
        throw new ApiError(
          'invalid_request',
          'The file is empty, or was not sent as application/xml',
        );
      }
      return getFile(
        context,
        await uploadFile(context, session, query.name, body),
      );
    },
    { bodyLimit: MAX_BANK_FILE_BYTES },
  );

  registerRoute(
    api,
    bankFileRoutes.markReviewed,
    async ({ session, params }) => {
      await markReviewed(context, session, params.id);
      return {};
    },
  );
}
