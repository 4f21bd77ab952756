import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../../server/src/context';
import { registerRoute } from '../../../server/src/http/registerRoute';
import { scheduleAttempt } from '../../../server/src/outgoing/scheduleAttempt';
import { getProfileId } from '../accounts/getProfileId';
import { payoutCalls } from './contract';
import { settlePayout } from './settlePayout';

const MAX_LISTED_PAYOUTS = 3;

export function registerPayoutControlRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;

  registerRoute(api, payoutCalls.listPayouts, async ({ query }) => {
    const profileId = await getProfileId(database, query.email);
    const items = await database
      .selectFrom('sandbox.payouts')
      .selectAll()
      .where('profileId', '=', profileId)
      .orderBy(expression => expression('status', '=', 'pending'), 'desc')
      .orderBy('id', 'desc')
      .limit(MAX_LISTED_PAYOUTS)
      .execute();
    const scenarioRow = await database
      .selectFrom('sandbox.payoutScenarios')
      .select('scenario')
      .where('profileId', '=', profileId)
      .executeTakeFirst();
    return { items, nextScenario: scenarioRow?.scenario ?? 'complete' };
  });

  registerRoute(api, payoutCalls.setNextScenario, async ({ body }) => {
    const { email, scenario } = body;
    await database
      .insertInto('sandbox.payoutScenarios')
      .values({ profileId: await getProfileId(database, email), scenario })
      .onConflict(conflict =>
        conflict.column('profileId').doUpdateSet({ scenario }),
      )
      .execute();
    return {};
  });

  registerRoute(api, payoutCalls.makeOverdue, async ({ params }) => {
    await database
      .updateTable('outgoingPayments')
      .set({ expectedAt: context.clock.now() })
      .where('id', '=', params.id)
      .execute();
    await scheduleAttempt(database, params.id);
    return {};
  });

  registerRoute(api, payoutCalls.settlePayout, async ({ params, body }) => {
    await settlePayout(context, { ...params, ...body });
    return {};
  });
}
