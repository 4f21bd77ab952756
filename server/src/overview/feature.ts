import { overviewRoutes } from '@orilla/contract/staff/overview';
import type { ServerContext } from '../context';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { createJobHandler } from '../jobs/job';
import { ATTENTION_COUNTERS } from './attentionCounters';
import { getVolumeReport } from './getVolumeReport';
import {
  refreshDailyVolumes,
  refreshDailyVolumesJob,
} from './refreshDailyVolumes';

async function getAttentionCounts(
  context: ServerContext,
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const [name, countItems] of Object.entries(ATTENTION_COUNTERS)) {
    counts[name] = await countItems(context);
  }
  return counts;
}

export const overviewFeature: Feature = {
  registerRoutes(api, context) {
    registerRoute(api, overviewRoutes.getAttentionCounts, () =>
      getAttentionCounts(context),
    );
    registerRoute(api, overviewRoutes.getVolumes, ({ query }) =>
      getVolumeReport(context, query),
    );
  },
  jobHandlers: [createJobHandler(refreshDailyVolumesJob, refreshDailyVolumes)],
};
