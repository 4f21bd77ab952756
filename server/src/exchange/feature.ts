import type { Feature } from '../Feature';
import { createJobHandler } from '../jobs/job';
import { purgeQuotes, purgeQuotesJob } from './purgeQuotes';
import { registerExchangeRoutes } from './routes';

export const exchangeFeature: Feature = {
  registerRoutes: registerExchangeRoutes,
  jobHandlers: [createJobHandler(purgeQuotesJob, purgeQuotes)],
};
