import type { Feature } from '../../Feature';
import { createJobHandler } from '../../jobs/job';
import {
  refreshMarketPrices,
  refreshMarketPricesJob,
} from './refreshMarketPrices';

export const priceFeedsFeature: Feature = {
  jobHandlers: [createJobHandler(refreshMarketPricesJob, refreshMarketPrices)],
};
