import { dataExportRoutes } from '@orilla/contract/dataExport';
import { holderRoutes } from '@orilla/contract/staff/holders';
import type { Feature } from '../Feature';
import { registerDownloadRoute } from '../http/registerDownloadRoute';
import { registerRoute } from '../http/registerRoute';
import { createJobHandler } from '../jobs/job';
import { streamExportArchive } from './archives';
import { consumeExportGrant, createExportGrant } from './exportGrants';
import {
  openSealedRecord,
  purgeSealedRecords,
  purgeSealedRecordsJob,
} from './sealedRecords';

export const privacyFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(
      api,
      dataExportRoutes.requestExport,
      async ({ session, body }) => {
        await createExportGrant(context, session, body.confirmation);
        return {};
      },
    );

    registerDownloadRoute(
      api,
      context,
      dataExportRoutes.downloadExport,
      async ({ session }) => {
        await consumeExportGrant(context, session.id);
        return {
          fileName: 'orilla-data.zip',
          content: streamExportArchive(context, session.profileId),
        };
      },
    );

    registerDownloadRoute(
      api,
      context,
      holderRoutes.downloadSealedRecord,
      async ({ session, params }) => ({
        fileName: `sealed-record-${params.id}.zip`,
        content: [await openSealedRecord(context, session, params.id)],
      }),
    );
  },
  jobHandlers: [createJobHandler(purgeSealedRecordsJob, purgeSealedRecords)],
};
