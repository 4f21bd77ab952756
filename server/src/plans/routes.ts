import {
  planRoutes,
  type Plan,
  type PlanCurrency,
} from '@orilla/contract/plans';
import type { FastifyInstance } from 'fastify';
import type { HolderSession } from '../auth/Session';
import { verifyConfirmation } from '../auth/verifyConfirmation';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import { withLedger, type Ledger } from '../ledger/withLedger';
import {
  deletePlan,
  getPlanRow,
  listPlanRows,
  type PlanKey,
} from './planRecords';
import { savePlan } from './savePlan';
import { resumeSchedule, skipRun, stopSchedule } from './scheduling';
import type { PlanRow } from './tables';
import { toPlan } from './toPlan';

interface PlanRequest {
  session: HolderSession;
  params: { currency: PlanCurrency };
}

export function getPlanKey({ session, params }: PlanRequest): PlanKey {
  return { profileId: session.profileId, currency: params.currency };
}

export function registerPlanRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;

  async function changeSchedule(
    request: PlanRequest,
    change: (ledger: Ledger, plan: PlanRow) => Promise<PlanRow>,
  ): Promise<Plan> {
    const key = getPlanKey(request);
    const row = await withLedger(context, [key.profileId], async ledger =>
      change(ledger, await getPlanRow(ledger.database, key)),
    );
    return toPlan(database, row);
  }

  registerRoute(api, planRoutes.listPlans, async ({ session }) => {
    const rows = await listPlanRows(database, session.profileId);
    return {
      items: await Promise.all(rows.map(row => toPlan(database, row))),
      nextCursor: null,
    };
  });

  registerRoute(api, planRoutes.savePlan, async input => {
    const { confirmation, ...terms } = input.body;
    const key = getPlanKey(input);
    if (confirmation) {
      await verifyConfirmation(context, input.session, confirmation);
    }
    const row = await withLedger(context, [key.profileId], ledger =>
      savePlan(ledger, key, {
        ...terms,
        isConfirmed: confirmation !== undefined,
      }),
    );
    return toPlan(database, row);
  });

  registerRoute(api, planRoutes.deletePlan, async input => {
    const key = getPlanKey(input);
    await withLedger(context, [key.profileId], ledger =>
      deletePlan(ledger, key),
    );
    return {};
  });

  registerRoute(api, planRoutes.skipRun, input =>
    changeSchedule(input, (ledger, plan) =>
      skipRun(ledger, plan, input.body.nextRunAt),
    ),
  );

  registerRoute(api, planRoutes.pausePlan, input =>
    changeSchedule(input, stopSchedule),
  );

  registerRoute(api, planRoutes.resumePlan, async input => {
    await verifyConfirmation(context, input.session, input.body.confirmation);
    return changeSchedule(input, resumeSchedule);
  });
}
