import { toAmountString } from '@orilla/contract/amount';
import { idSchema } from '@orilla/contract/common';
import type { Currency } from '@orilla/contract/currency';
import type { NotNull } from 'kysely';
import { uuidv7 } from 'uuidv7';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { enqueueJob, type Job } from '../jobs/job';
import { withLedger, type Ledger } from '../ledger/withLedger';
import type { SubmissionResult } from '../outgoing/OutgoingKind';
import type {
  Payout,
  PayoutRail,
  PayoutRailName,
} from '../rails/payout/PayoutRail';
import type { Rails } from '../rails/Rails';
import { requireRail } from '../rails/requireRail';
import { assertOutgoingNotPaused, isOutgoingPaused } from '../restore/pause';
import { toReference } from '../transactions/reference';
import { closeItem, updateItem } from './suspenseRecords';
import type { SuspenseItemRow } from './tables';

const ENQUIRY_DELAY_SECONDS = 30;

const PAYEE_KINDS: Record<Currency, Payout['payee']['kind']> = {
  EUR: 'iban',
  ARS: 'ar_cbu',
  PEN: 'pe_cci',
  USDT: 'crypto',
  USDC: 'crypto',
};

export const advanceReturnJob: Job<{ payoutId: string }> = {
  name: 'advance_suspense_return',
  payloadSchema: z.object({ payoutId: idSchema }),
};

export function requireReturnRail(rails: Rails, railName: string): PayoutRail {
  return requireRail(
    rails.payouts?.[railName as PayoutRailName],
    `${railName} payouts`,
  );
}

/** Each attempt has its own payout id, since a rail remembers that an earlier one failed. */
export async function startReturn(
  { database }: Ledger,
  item: SuspenseItemRow,
): Promise<void> {
  await assertOutgoingNotPaused(database);
  const payoutId = uuidv7();
  await updateItem(database, item.id, {
    status: 'returning',
    returnPayoutId: payoutId,
  });
  await enqueueJob(database, advanceReturnJob, { payoutId });
}

function selectReturningItem(database: Database, payoutId: string) {
  return database
    .selectFrom('suspenseItems')
    .selectAll()
    .where('returnPayoutId', '=', payoutId)
    .where('status', '=', 'returning')
    .$narrowType<{ senderAccount: NotNull }>();
}

async function submitOrEnquire(
  rails: Rails,
  payoutId: string,
  item: SuspenseItemRow & { senderAccount: string },
): Promise<SubmissionResult> {
  const rail = requireReturnRail(rails, item.rail);
  const result = await rail.enquire(payoutId);
  if (result.status !== 'unknown') {
    return result;
  }
  return rail.submit({
    id: payoutId,
    currency: item.currency,
    amount: toAmountString(item.amount, item.currency),
    reference: toReference(payoutId),
    senderName: 'Orilla',
    payee: {
      kind: PAYEE_KINDS[item.currency],
      name: item.counterparty ?? 'Original sender',
      accountRef: item.senderAccount,
      taxId: null,
    },
  });
}

/** The money stays in suspense until the rail has paid it, and is held again if the rail cannot. */
export async function advanceReturn(
  context: ServerContext,
  { payoutId }: { payoutId: string },
): Promise<void> {
  const { database, rails } = context;
  const item = await selectReturningItem(database, payoutId).executeTakeFirst();
  if (!item) {
    return;
  }
  const { status } = (await isOutgoingPaused(database))
    ? { status: 'pending' }
    : await submitOrEnquire(rails, payoutId, item);
  if (status === 'pending') {
    return enqueueJob(
      database,
      advanceReturnJob,
      { payoutId },
      {
        key: `suspense-return:${payoutId}`,
        delaySeconds: ENQUIRY_DELAY_SECONDS,
      },
    );
  }

  await withLedger(context, [], async ledger => {
    const lockedItem = await selectReturningItem(ledger.database, payoutId)
      .forUpdate()
      .executeTakeFirst();
    if (!lockedItem) {
      return;
    }
    if (status === 'failed') {
      await updateItem(ledger.database, item.id, { status: 'held' });
    } else {
      // A reversed payout was paid too. The rail holds what came back as a new item.
      await closeItem(ledger, lockedItem, 'returned');
    }
  });
}
