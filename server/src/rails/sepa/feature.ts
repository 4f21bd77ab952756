import type { Feature } from '../../Feature';
import { createJobHandler } from '../../jobs/job';
import {
  fetchFiles,
  fetchFilesJob,
  sendFiles,
  sendFilesJob,
} from './exchangeFiles';
import { importFile, importFileJob } from './files/importFile';
import { purgeFiles, purgeFilesJob } from './files/purgeFiles';
import { registerBankFileRoutes } from './routes';

export const sepaFeature: Feature = {
  registerRoutes: registerBankFileRoutes,
  jobHandlers: [
    createJobHandler(sendFilesJob, sendFiles),
    createJobHandler(fetchFilesJob, fetchFiles),
    createJobHandler(importFileJob, importFile),
    createJobHandler(purgeFilesJob, purgeFiles),
  ],
};
