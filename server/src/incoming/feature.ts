import type { Feature } from '../Feature';
import { createJobHandler } from '../jobs/job';
import {
  postQueuedDeposits,
  postQueuedDepositsJob,
} from './postQueuedDeposits';

export const incomingFeature: Feature = {
  jobHandlers: [createJobHandler(postQueuedDepositsJob, postQueuedDeposits)],
};
