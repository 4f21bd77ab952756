import { planRoutes } from '@orilla/contract/plans';
import type { TestHolder } from '../../server/createTestHolder';
import {
  createPlan,
  PLAN_PARAMS,
  preparePlanTerms,
  prepareRun,
} from '../../server/planRequests';
import type { VerifiedHolder } from '../createVerifiedHolder';
import { defineHolderRequest } from '../defineRequest';

const params = PLAN_PARAMS;

async function selectNewPlan(holder: TestHolder) {
  await createPlan(holder);
  return { params };
}

async function buildRunInput(holder: VerifiedHolder) {
  await createPlan(holder);
  return {
    params,
    body: { ...(await prepareRun(holder)), confirmation: holder.confirmation },
  };
}

export const PLAN_REQUESTS = [
  defineHolderRequest(planRoutes.listPlans, async holder => {
    await createPlan(holder);
    return {};
  }),
  defineHolderRequest(planRoutes.savePlan, async holder => ({
    params,
    body: {
      ...(await preparePlanTerms(holder)),
      confirmation: holder.confirmation,
    },
  })),
  defineHolderRequest(planRoutes.deletePlan, selectNewPlan),
  defineHolderRequest(planRoutes.skipRun, async holder => ({
    params,
    body: { nextRunAt: (await createPlan(holder)).nextRunAt! },
  })),
  defineHolderRequest(planRoutes.pausePlan, selectNewPlan),
  defineHolderRequest(planRoutes.resumePlan, async holder => {
    await holder.request(planRoutes.pausePlan, await selectNewPlan(holder));
    return { params, body: { confirmation: holder.confirmation } };
  }),
  defineHolderRequest(planRoutes.previewRun, selectNewPlan),
  defineHolderRequest(planRoutes.createRun, buildRunInput),
  defineHolderRequest(planRoutes.getRun, async holder => {
    const { id } = await holder.request(
      planRoutes.createRun,
      await buildRunInput(holder),
    );
    return { params: { id } };
  }),
];
