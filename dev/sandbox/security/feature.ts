import { eraseDueHolders } from '../../../server/src/deletion/eraseDueHolders';
import type { Feature } from '../../../server/src/Feature';
import { registerRoute } from '../../../server/src/http/registerRoute';
import { completeRecoveries } from '../../../server/src/recovery/completeRecoveries';
import { completePinResets } from '../../../server/src/security/pinReset';
import { securityCalls } from './contract';

export const securityFeature: Feature = {
  registerRoutes(api, context) {
    const { database, clock } = context;

    registerRoute(api, securityCalls.skipDelays, async () => {
      const effectiveAt = clock.now();
      await database.updateTable('pinResets').set({ effectiveAt }).execute();
      await database
        .updateTable('recoveries')
        .set({ effectiveAt })
        .where('status', '=', 'approved')
        .execute();
      await database
        .updateTable('profiles')
        .set({ erasureDueAt: effectiveAt })
        .where('erasureDueAt', 'is not', null)
        .execute();
      await completePinResets(context);
      await completeRecoveries(context);
      await eraseDueHolders(context);
      return {};
    });
  },
};
