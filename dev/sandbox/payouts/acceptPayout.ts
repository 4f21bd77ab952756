import type { Database } from '../../../server/src/database/tables';
import { enqueueJob } from '../../../server/src/jobs/job';
import { generateExternalRef } from '../generateExternalRef';
import type { PayoutScenario, SettledStatus } from './contract';
import { settlePayoutJob } from './settlePayout';
import type { PayoutRow } from './tables';

const STEP_SECONDS = 3;

const SCENARIO_STEPS: Record<PayoutScenario, SettledStatus[]> = {
  complete: ['completed'],
  fail: ['failed'],
  delay: [],
  return: ['completed', 'reversed'],
};

type NewPayout = Omit<PayoutRow, 'profileId' | 'externalRef' | 'status'>;

async function consumeScenario(
  database: Database,
  profileId: string,
): Promise<PayoutScenario> {
  const row = await database
    .deleteFrom('sandbox.payoutScenarios')
    .where('profileId', '=', profileId)
    .returning('scenario')
    .executeTakeFirst();
  return row?.scenario ?? 'complete';
}

/** Stores a payout and schedules its outcome. Returns false if its id was accepted before. */
export function acceptPayout(
  database: Database,
  payout: NewPayout,
): Promise<boolean> {
  return database.transaction().execute(async transaction => {
    const insertedRow = await transaction
      .insertInto('sandbox.payouts')
      .values({
        ...payout,
        // A rail is not told the holder's id, but the controls are per holder.
        profileId: transaction
          .selectFrom('outgoingPayments')
          .select('profileId')
          .where('id', '=', payout.id),
        externalRef: generateExternalRef(payout.rail),
        status: 'pending',
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('profileId')
      .executeTakeFirst();
    if (!insertedRow) {
      return false;
    }

    const scenario = insertedRow.profileId
      ? await consumeScenario(transaction, insertedRow.profileId)
      : 'complete';
    for (const [index, status] of SCENARIO_STEPS[scenario].entries()) {
      await enqueueJob(
        transaction,
        settlePayoutJob,
        { id: payout.id, status },
        { delaySeconds: STEP_SECONDS * (index + 1) },
      );
    }
    return true;
  });
}
