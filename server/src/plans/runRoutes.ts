import { planRoutes } from '@orilla/contract/plans';
import type { Transaction } from '@orilla/contract/transactions';
import { secondsInHour } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { consumeRateLimit } from '../auth/consumeRateLimit';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import { findStoredResponse } from '../idempotency/idempotencyKeys';
import { runIdempotent } from '../idempotency/runIdempotent';
import { getPlanRow } from './planRecords';
import {
  enquirePlanBills,
  previewRun,
  type DueBillPayments,
} from './previewRun';
import { getPlanKey } from './routes';
import { getRunByTransaction } from './runRecords';
import { startConfirmedRun } from './startConfirmedRun';
import type { PlanRow } from './tables';

/** Each asks the partner about every bill of the plan. */
const MAX_ENQUIRIES_PER_HOUR = 120;

async function enquireForHolder(
  context: ServerContext,
  plan: PlanRow,
): Promise<DueBillPayments> {
  await consumeRateLimit(context, {
    name: 'plan enquiries per holder',
    subject: plan.profileId,
    maxCount: MAX_ENQUIRIES_PER_HOUR,
    windowSeconds: secondsInHour,
  });
  return enquirePlanBills(context, plan);
}

export function registerRunRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;

  registerRoute(api, planRoutes.previewRun, async input => {
    const plan = await getPlanRow(database, getPlanKey(input));
    return previewRun(database, plan, await enquireForHolder(context, plan));
  });

  registerRoute(api, planRoutes.createRun, async input => {
    const route = planRoutes.createRun;
    // A repeat must learn its outcome even if the plan is deleted or a biller is unavailable.
    const storedResponse = await findStoredResponse<Transaction>(
      database,
      route,
      input,
    );
    if (storedResponse) {
      return storedResponse;
    }
    const plan = await getPlanRow(database, getPlanKey(input));
    const billPayments = await enquireForHolder(context, plan);
    return runIdempotent(context, route, input, async ledger => {
      const response = await startConfirmedRun(
        ledger,
        plan,
        billPayments,
        input.body,
      );
      return { response, transactionId: response.id };
    });
  });

  registerRoute(api, planRoutes.getRun, ({ session, params }) =>
    getRunByTransaction(database, session.profileId, params.id),
  );
}
