import { toAmountString } from '@orilla/contract/amount';
import type { Page } from '@orilla/contract/common';
import type {
  SuspenseItem,
  SuspenseQuery,
} from '@orilla/contract/staff/suspense';
import { sql, type InferResult } from 'kysely';
import { isPendingAt } from '../approvals/listApprovals';
import type { ServerContext } from '../context';
import { filterInIndexOrder } from '../database/filterInIndexOrder';
import { mapPage, selectPageById } from '../database/pagination';
import { countRows } from '../overview/countRows';
import { toReference } from '../transactions/reference';
import { createItemNotFoundError } from './suspenseRecords';

type ReadContext = Pick<ServerContext, 'database' | 'clock'>;

function selectItems({ database, clock }: ReadContext) {
  return database
    .selectFrom('suspenseItems')
    .leftJoin('approvals', 'approvals.id', 'suspenseItems.approvalId')
    .leftJoin('profiles', 'profiles.id', 'suspenseItems.profileId')
    .selectAll('suspenseItems')
    .select([
      'profiles.fullName as holderName',
      sql<boolean>`${isPendingAt(clock.now())} is true`.as(
        'isAwaitingApproval',
      ),
    ]);
}

function toItem(
  row: InferResult<ReturnType<typeof selectItems>>[number],
): SuspenseItem {
  return {
    ...row,
    reference: toReference(row.id),
    amount: toAmountString(row.amount, row.currency),
    hasFailedReturn: row.status === 'held' && row.returnPayoutId !== null,
    createdAt: row.createdAt.toISOString(),
    resolvedAt: row.resolvedAt?.toISOString() ?? null,
  };
}

export async function listItems(
  context: ReadContext,
  { status, ...pageQuery }: SuspenseQuery,
): Promise<Page<SuspenseItem>> {
  const page = await selectPageById(
    filterInIndexOrder(selectItems(context), 'suspenseItems.status', status),
    'suspenseItems.id',
    pageQuery,
  );
  return mapPage(page, toItem);
}

export async function getItem(
  context: ReadContext,
  id: string,
): Promise<SuspenseItem> {
  const row = await selectItems(context)
    .where('suspenseItems.id', '=', id)
    .executeTakeFirstOrThrow(() => createItemNotFoundError(id));
  return toItem(row);
}

export function countHeldItems({ database }: ServerContext): Promise<number> {
  return countRows(
    database,
    database.selectFrom('suspenseItems').where('status', '=', 'held'),
  );
}
