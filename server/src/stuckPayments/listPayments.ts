import type { Page, PageQuery } from '@orilla/contract/common';
import { ApiError } from '@orilla/contract/errors';
import type {
  PaymentEvent,
  StuckPayment,
} from '@orilla/contract/staff/stuckPayments';
import { sql, type InferResult } from 'kysely';
import { isPendingAt } from '../approvals/listApprovals';
import type { ServerContext } from '../context';
import { mapPage, selectPageById } from '../database/pagination';
import type { Database } from '../database/tables';
import { countRows } from '../overview/countRows';
import { toTransaction } from '../transactions/toTransaction';

type ReadContext = Pick<ServerContext, 'database' | 'clock'>;

const MAX_LISTED_EVENTS = 200;

function selectPayments({ database, clock }: ReadContext) {
  return database
    .selectFrom('outgoingPayments as payment')
    .innerJoin('transactions', 'transactions.id', 'payment.id')
    .innerJoin('profiles', 'profiles.id', 'payment.profileId')
    .selectAll('transactions')
    .select([
      'payment.rail',
      'payment.flag',
      'payment.attemptCount',
      'payment.expectedAt',
      'profiles.fullName as holderName',
      // For `exists`, the planner reads every undecided approval instead of using the index.
      sql<boolean>`(
        select count(*) > 0 from approvals
        where ${isPendingAt(clock.now())} and payload->>'paymentId' = payment.id::text
      )`.as('isAwaitingApproval'),
    ]);
}

function toPayment(
  row: InferResult<ReturnType<typeof selectPayments>>[number],
): StuckPayment {
  return {
    ...row,
    ...toTransaction(row),
    expectedAt: row.expectedAt.toISOString(),
  };
}

export async function listStuckPayments(
  context: ReadContext,
  query: PageQuery,
): Promise<Page<StuckPayment>> {
  const page = await selectPageById(
    selectPayments(context).where('payment.flag', 'is not', null),
    'payment.id',
    query,
    'asc',
  );
  return mapPage(page, toPayment);
}

export async function getPayment(
  context: ReadContext,
  id: string,
): Promise<StuckPayment> {
  const row = await selectPayments(context)
    .where('payment.id', '=', id)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Payment "${id}" does not exist`),
    );
  return toPayment(row);
}

/** Newest first. */
export async function listPaymentEvents(
  database: Database,
  paymentId: string,
): Promise<PaymentEvent[]> {
  const rows = await database
    .selectFrom('outgoingPaymentEvents')
    .select(['id', 'type', 'createdAt'])
    .where('paymentId', '=', paymentId)
    .orderBy('id', 'desc')
    .limit(MAX_LISTED_EVENTS)
    .execute();
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export function countStuckPayments({
  database,
}: ServerContext): Promise<number> {
  return countRows(
    database,
    database.selectFrom('outgoingPayments').where('flag', 'is not', null),
  );
}
