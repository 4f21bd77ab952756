import { emptySchema } from '@orilla/contract/common';
import type { Feature } from '../Feature';
import { createJobHandler, type Job } from '../jobs/job';
import { registerUsernameRoutes } from './routes';
import { purgeReleasedUsernames } from './usernameRecords';

export const purgeUsernamesJob: Job = {
  name: 'purge_released_usernames',
  payloadSchema: emptySchema,
  schedule: '20 3 * * *',
};

export const usernamesFeature: Feature = {
  registerRoutes: registerUsernameRoutes,
  jobHandlers: [createJobHandler(purgeUsernamesJob, purgeReleasedUsernames)],
};
