import { overviewRoutes } from '@orilla/contract/staff/overview';
import type { ServerContext } from '../context';
import type { Feature } from '../Feature';
import { registerRoute } from '../http/registerRoute';
import { ATTENTION_COUNTERS } from './attentionCounters';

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
  },
};
