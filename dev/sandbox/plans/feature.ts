import { ApiError } from '@orilla/contract/errors';
import type { Feature } from '../../../server/src/Feature';
import { registerRoute } from '../../../server/src/http/registerRoute';
import { sendReminder } from '../../../server/src/plans/advancePlans';
import { attemptScheduledRun } from '../../../server/src/plans/attemptScheduledRun';
import {
  listPlanRows,
  withCurrentPlan,
} from '../../../server/src/plans/planRecords';
import { getProfileId } from '../accounts/getProfileId';
import { planCalls } from './contract';

export const plansFeature: Feature = {
  registerRoutes(api, context) {
    const { database } = context;

    registerRoute(api, planCalls.advancePlan, async ({ body }) => {
      const [plan] = await listPlanRows(
        database,
        await getProfileId(database, body.email),
      );
      if (!plan?.dueDate) {
        throw new ApiError('not_found', 'The holder has no scheduled plan');
      }
      if (body.step === 'run') {
        await attemptScheduledRun(context, plan);
      } else {
        await withCurrentPlan(context, plan, ledger =>
          sendReminder(ledger, plan),
        );
      }
      return {};
    });
  },
};
