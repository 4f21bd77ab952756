import { emptySchema } from '@orilla/contract/common';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';
import { getAccount } from '../ledger/account';
import { getTransactionRow, updateTransaction } from '../ledger/posting';
import type { TransactionRow } from '../ledger/tables';
import { withLedger, type Ledger } from '../ledger/withLedger';
import { creditDeposit } from './creditDeposit';

/** Also scheduled, for a deposit that was queued just as its restriction ended. */
export const postQueuedDepositsJob: Job = {
  name: 'post_queued_deposits',
  payloadSchema: emptySchema,
  schedule: '* * * * *',
};

function findUnrestrictedDeposits({
  database,
  clock,
}: ServerContext): Promise<Pick<TransactionRow, 'id' | 'profileId'>[]> {
  return database
    .selectFrom('transactions')
    .leftJoin('walletRestrictions as restriction', join =>
      join
        .onRef('restriction.currency', '=', 'transactions.currency')
        .on('restriction.endedAt', 'is', null)
        .on('restriction.startsAt', '<=', clock.now())
        .on(({ eb, ref }) =>
          eb('restriction.profileId', 'is', null).or(
            'restriction.profileId',
            '=',
            ref('transactions.profileId'),
          ),
        ),
    )
    .select(['transactions.id', 'transactions.profileId'])
    .where('queued', '=', true)
    .where('restriction.id', 'is', null)
    .orderBy('transactions.id')
    .execute();
}

async function postQueuedDeposit(
  ledger: Ledger,
  transactionId: string,
): Promise<void> {
  const transaction = await getTransactionRow(ledger, transactionId);
  const { wallets } = await getAccount(ledger, transaction.profileId);
  if (!transaction.queued || wallets[transaction.currency].restriction) {
    return;
  }
  const completed = await updateTransaction(ledger, transaction, {
    status: 'completed',
    queued: false,
  });
  await creditDeposit(ledger, completed, 'queued_deposits');
}

export async function postQueuedDeposits(
  context: ServerContext,
): Promise<void> {
  for (const { id, profileId } of await findUnrestrictedDeposits(context)) {
    try {
      await withLedger(context, [profileId], ledger =>
        postQueuedDeposit(ledger, id),
      );
    } catch (error) {
      // The deposit stays queued for the next run, and does not block those behind it.
      context.logger.error(
        { err: error, transactionId: id },
        'Failed to post a queued deposit',
      );
    }
  }
}
