import type { Feature } from '../Feature';
import { createJobHandler } from '../jobs/job';
import {
  announceRestriction,
  announceRestrictionJob,
} from './announceRestriction';
import { mailNotice, mailNoticeJob } from './mailNotice';
import { registerNoticeRoutes } from './routes';

export const noticesFeature: Feature = {
  registerRoutes: registerNoticeRoutes,
  jobHandlers: [
    createJobHandler(mailNoticeJob, mailNotice),
    createJobHandler(announceRestrictionJob, announceRestriction),
  ],
};
